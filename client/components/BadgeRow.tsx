import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

/** Wraps badges over as many lines as they need, and takes no space without any. */
export function BadgeRow({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  if (Children.toArray(children).length === 0) return null;
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
    marginTop: spacing.xs,
  },
});

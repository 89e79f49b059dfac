import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { AppText } from "./AppText";
import { CardStackDrawing } from "./CardStackDrawing";

interface EmptyViewProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** A drawing, a sentence and an action: for empty, no-result, offline and error states. */
export function EmptyView({
  title,
  message,
  icon,
  children,
}: EmptyViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <CardStackDrawing icon={icon} />
      <AppText
        role="heading"
        aria-level={2}
        variant="section"
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 360,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  title: { marginTop: spacing.sm, maxWidth: "100%" },
  actions: { alignSelf: "stretch", gap: spacing.md, marginTop: spacing.md },
});

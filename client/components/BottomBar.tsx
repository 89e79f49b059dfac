import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, spacing } from "@/theme";

interface BottomBarProps {
  /** A button of its own width before the main one. */
  secondary?: ReactNode;
  /** The main button, which fills the remaining width. */
  children: ReactNode;
}

/** Keeps a pushed screen's main action within thumb reach. */
export function BottomBar({
  secondary,
  children,
}: BottomBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {secondary}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  main: { flex: 1, gap: spacing.sm },
}));

import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useToastAnchor } from "@/hooks/useToastAnchor";
import { createThemedStyles, sizes, spacing } from "@/theme";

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
  const { width } = useWindowDimensions();
  const handleLayout = useToastAnchor();
  // On a tablet the background spans the window, and the buttons align with the content.
  const contentMargin = Math.max(0, (width - sizes.maxContentWidth) / 2);
  const spacingStyle = {
    marginHorizontal: -contentMargin,
    paddingHorizontal: contentMargin + spacing.lg,
    paddingBottom: insets.bottom + spacing.md,
  };
  return (
    <View onLayout={handleLayout} style={[styles.bar, spacingStyle]}>
      {secondary}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    gap: 10,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  main: { flex: 1, gap: spacing.sm },
}));

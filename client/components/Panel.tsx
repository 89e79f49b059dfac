import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createThemedStyles, radii, spacing } from "@/theme";

import { Touchable } from "./Touchable";

interface PanelProps extends ViewProps {
  /** Makes the whole panel a button. */
  onPress?: () => void;
}

/** A rounded, padded surface. */
export function Panel({
  onPress,
  style,
  ...viewProps
}: PanelProps): ReactElement {
  const styles = useStyles();
  if (onPress) {
    return (
      <Touchable
        onPress={() => onPress()}
        style={[styles.panel, style]}
        {...viewProps}
      />
    );
  }
  return <View style={[styles.panel, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

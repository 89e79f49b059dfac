import type { ReactElement } from "react";
import type { LayoutChangeEvent } from "react-native";

import { useServices } from "@/hooks/useServices";
import { createThemedStyles, type IconName, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** With a value the chip is a radio button; without one, a button. */
  isSelected?: boolean;
  /** Gives a button the look of a selected chip. */
  isHighlighted?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isHighlighted = isSelected,
  icon,
  accessibilityLabel = label,
  onLayout,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const color = isHighlighted ? "onAccentFill" : "textMuted";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[styles.chip, isHighlighted && styles.selected]}
    >
      {icon && <Icon name={icon} color={color} size="sm" />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 288,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
  label: { flexShrink: 1, minWidth: 0 },
}));

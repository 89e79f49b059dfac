import type { ReactElement } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import {
  type ColorName,
  createThemedStyles,
  getTint,
  type IconName,
  radii,
  sizes,
  spacing,
  useColors,
} from "@/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onAccentFill",
  secondary: "text",
  pill: "text",
  danger: "danger",
  link: "accentText",
  plain: "textMuted",
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** "pill" is for headers; "link" and "plain" have no fill. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {icon && !isLoading && <Icon name={icon} color={labelColor} />}
      <AppText
        variant="bodyStrong"
        color={labelColor}
        isCentered={variant !== "link"}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const unfilledStyle = {
  minHeight: sizes.touchTarget,
  minWidth: sizes.touchTarget,
  paddingHorizontal: 0,
};

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.primaryButton,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surfaceRaised },
  danger: { backgroundColor: getTint(colors.danger) },
  pill: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  link: unfilledStyle,
  plain: unfilledStyle,
}));

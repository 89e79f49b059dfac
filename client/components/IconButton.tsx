import type { ReactElement } from "react";

import {
  type ColorName,
  createThemedStyles,
  type IconName,
  radii,
  sizes,
} from "@/theme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  outlined: "text",
  accent: "onAccentFill",
  inset: "onAccentFill",
  plain: "textMuted",
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** "inset" is a smaller accent circle that fits inside a text field. */
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outlined",
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  },
  accent: { backgroundColor: colors.accentFill },
  inset: {
    backgroundColor: colors.accentFill,
    borderColor: colors.surface,
    borderWidth: 6,
  },
  plain: {},
}));

import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import {
  type ColorName,
  getIconGlyph,
  type IconName,
  type IconSize,
  iconStyles,
  useTextColorStyles,
} from "@/theme";

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: IconSize;
}

/** A decorative stroke icon. The control around it carries the label. */
export function Icon({
  name,
  color = "text",
  size = "md",
}: IconProps): ReactElement {
  const colorStyles = useTextColorStyles();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[sizeStyles[size], colorStyles[color]]}
    >
      {getIconGlyph(name)}
    </Text>
  );
}

const sizeStyles = StyleSheet.create(iconStyles);

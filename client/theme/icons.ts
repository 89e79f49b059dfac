import codePoints from "lucide-static/font/codepoints.json";
import type { TextStyle } from "react-native";

export type IconName = keyof typeof codePoints;

/** A glyph is one native view, whereas an SVG icon needs one for each of its strokes. */
export function getIconGlyph(name: IconName): string {
  return String.fromCodePoint(codePoints[name]);
}

function buildIconStyle(size: number): TextStyle {
  return {
    fontFamily: "Lucide",
    fontSize: size,
    lineHeight: size,
    width: size,
    height: size,
    flexShrink: 0,
  };
}

export const iconStyles = {
  xs: buildIconStyle(14),
  sm: buildIconStyle(16),
  md: buildIconStyle(20),
  lg: buildIconStyle(24),
  xl: buildIconStyle(28),
  xxl: buildIconStyle(40),
};

export type IconSize = keyof typeof iconStyles;

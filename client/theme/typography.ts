import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Lucide from "lucide-static/font/lucide.ttf";
import type { TextStyle } from "react-native";

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Lucide,
};

const regular = { fontFamily: "Inter_400Regular" };
const medium = { fontFamily: "Inter_500Medium" };
const semibold = { fontFamily: "Inter_600SemiBold" };
const bold = { fontFamily: "Inter_700Bold" };

export const MAX_FONT_SCALE = 2;
// Above this size a word like "cholecystectomy" no longer fits on a phone's line.
const MAX_SCALED_FONT_SIZE = 40;

export const textStyles = {
  clock: { ...bold, fontSize: 44, lineHeight: 52, letterSpacing: -0.5 },
  display: { ...bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  title: { ...bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  section: { ...bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  figure: { ...bold, fontSize: 20, lineHeight: 26 },
  heading: { ...semibold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { ...semibold, fontSize: 16, lineHeight: 22 },
  body: { ...regular, fontSize: 16, lineHeight: 22 },
  detailStrong: { ...semibold, fontSize: 14, lineHeight: 20 },
  label: { ...medium, fontSize: 14, lineHeight: 20 },
  detail: { ...regular, fontSize: 14, lineHeight: 20 },
  caption: { ...semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    ...semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  code: { ...semibold, fontSize: 28, letterSpacing: 6 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Returns the largest factor by which the phone's text size setting may scale `variant`. */
export function getMaxFontScale(variant: TextVariant): number {
  const scale = MAX_SCALED_FONT_SIZE / textStyles[variant].fontSize;
  return Math.max(1, Math.min(scale, MAX_FONT_SCALE));
}

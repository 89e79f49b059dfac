import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import {
  type ColorName,
  getMaxFontScale,
  textStyles,
  type TextVariant,
  useTextColorStyles,
} from "@/theme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, for times and counts. */
  isTabular?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useTextColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        variantStyles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(textStyles);

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});

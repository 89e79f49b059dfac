import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import {
  type ColorName,
  createThemedStyles,
  getMaxFontScale,
  textStyles,
  type TextVariant,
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
  const colorStyles = useColorStyles();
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

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});

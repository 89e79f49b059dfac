import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { type Colors, type ColorScheme, colorSchemes } from "./colors";

export const ColorSchemeContext = createContext<ColorScheme>("dark");

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return colorSchemes[useActiveColorScheme()];
}

/** Builds one style sheet per colour scheme and returns a hook that selects the active one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(colorSchemes.dark)),
    light: StyleSheet.create(buildStyles(colorSchemes.light)),
  };
  return function useStyles() {
    return styleSheets[useActiveColorScheme()];
  };
}

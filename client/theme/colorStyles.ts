import type { TextStyle } from "react-native";

import { type ColorName, getTint } from "./colors";
import { createThemedStyles } from "./themeContext";

/** Returns a hook that gives one style for each colour of the active scheme. */
function createColorStyles<Style extends TextStyle>(
  buildStyle: (color: string) => Style,
): () => Partial<Record<ColorName, Style>> {
  return createThemedStyles((colors) =>
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, buildStyle(color)]),
    ),
  );
}

export const useTextColorStyles = createColorStyles((color) => ({ color }));

export const useTintStyles = createColorStyles((color) => ({
  backgroundColor: getTint(color),
}));

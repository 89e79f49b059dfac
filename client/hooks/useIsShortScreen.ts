import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;
const MIN_LARGE_FONT_SCALE = 1.5;

/** Returns whether few lines fit on the screen: on a small phone, or with large text. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT || fontScale >= MIN_LARGE_FONT_SCALE;
}

import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/theme";

/** Returns the padding that lets scrolling content end clear of the home bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + spacing.xl;
}

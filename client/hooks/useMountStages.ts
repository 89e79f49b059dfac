import { useDeferredValue } from "react";

import { useAfterPaint } from "./useAfterPaint";

/** Turns true after the first frame, which starts a screen's transition. */
export function useHasPainted(): boolean {
  return useAfterPaint(true, false);
}

/** Turns true after the frame that completes the viewport, in a render that a tap can interrupt. */
export function useCanMountOffscreen(): boolean {
  return useDeferredValue(useAfterPaint(useHasPainted()));
}

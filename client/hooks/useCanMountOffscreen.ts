import { useDeferredValue } from "react";

import { useHasPainted } from "./useHasPainted";

/** Turns true once the whole viewport has been painted, in a render that a tap can interrupt. */
export function useCanMountOffscreen(): boolean {
  const hasPaintedTop = useHasPainted();
  const hasPaintedViewport = useHasPainted(hasPaintedTop);
  return useDeferredValue(hasPaintedViewport);
}

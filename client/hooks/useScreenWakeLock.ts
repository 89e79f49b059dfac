import { useEffect } from "react";

import { useServices } from "./useServices";

/** Keeps the display on while `isEnabled`. */
export function useScreenWakeLock(isEnabled: boolean): void {
  const { screenWakeLock } = useServices();

  useEffect(
    () => (isEnabled ? screenWakeLock.acquire() : undefined),
    [isEnabled, screenWakeLock],
  );
}

import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useServices } from "./useServices";

/** Keeps the display on while `isEnabled` and the screen is focused. */
export function useScreenWakeLock(isEnabled: boolean): void {
  const { screenWakeLock } = useServices();
  useFocusEffect(
    useCallback(
      () => (isEnabled ? screenWakeLock.acquire() : undefined),
      [isEnabled, screenWakeLock],
    ),
  );
}

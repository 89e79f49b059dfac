import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { ScreenWakeLock } from "./types";

// Android rejects both calls while the app has no activity.
function logFailure(error: unknown): void {
  console.warn("Screen wake lock failed", error);
}

export function createDeviceScreenWakeLock(): ScreenWakeLock {
  let acquisitionCount = 0;
  return {
    acquire() {
      acquisitionCount += 1;
      // The screen stays on until every tag is released.
      const tag = `screen-wake-lock-${acquisitionCount}`;
      activateKeepAwakeAsync(tag).catch(logFailure);
      return () => {
        deactivateKeepAwake(tag).catch(logFailure);
      };
    },
  };
}

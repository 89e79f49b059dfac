import type { ScreenWakeLock } from "@/services/types";

interface FakeScreenWakeLock extends ScreenWakeLock {
  readonly isHeld: boolean;
}

export function createFakeScreenWakeLock(): FakeScreenWakeLock {
  let holderCount = 0;
  return {
    get isHeld() {
      return holderCount > 0;
    },
    acquire() {
      holderCount += 1;
      return () => {
        holderCount -= 1;
      };
    },
  };
}

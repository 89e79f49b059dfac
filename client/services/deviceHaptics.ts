import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { Haptics } from "./types";

// A failed haptic must not fail the action that it confirms.
function logFailure(error: unknown): void {
  console.warn("Haptic feedback failed", error);
}

export const deviceHaptics: Haptics = {
  playSelection: () => selectionAsync().catch(logFailure),
  playSuccess: () =>
    notificationAsync(NotificationFeedbackType.Success).catch(logFailure),
  playWarning: () =>
    notificationAsync(NotificationFeedbackType.Warning).catch(logFailure),
};

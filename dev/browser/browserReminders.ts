import type { ReminderPermission, Reminders } from "@/services/types";

import { readPreviewSetting, recordPreviewOutput } from "./previewSettings";

/** A `CustomEvent` of this type on `window`, with a case id as its `detail`, simulates a tap. */
const TAP_EVENT_TYPE = "scrubset.dev.reminderTap";

async function getPermission(): Promise<ReminderPermission> {
  return readPreviewSetting("reminderPermission") === "denied"
    ? "denied"
    : "granted";
}

/** Records the reminders and shows no notification. */
export const browserReminders: Reminders = {
  getPermission,
  requestPermission: getPermission,
  replaceAll: async (reminders) => recordPreviewOutput("reminders", reminders),
  subscribeToTaps(listener) {
    function handleTap(event: Event): void {
      if (event instanceof CustomEvent) listener(String(event.detail));
    }
    window.addEventListener(TAP_EVENT_TYPE, handleTap);
    return () => window.removeEventListener(TAP_EVENT_TYPE, handleTap);
  },
};

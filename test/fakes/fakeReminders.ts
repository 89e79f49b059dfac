import type { Reminder } from "@/lib/cases/reminders";
import type { ReminderPermission, Reminders } from "@/services/types";

interface FakeReminders extends Reminders {
  permission: ReminderPermission;
  /** The user's answer to the system prompt. */
  promptResult: "granted" | "denied";
  scheduledReminders: readonly Reminder[];
  emitTap(caseId: string): void;
}

export function createFakeReminders(
  permission: ReminderPermission = "undetermined",
): FakeReminders {
  const tapListeners = new Set<(caseId: string) => void>();
  const fake: FakeReminders = {
    permission,
    promptResult: "granted",
    scheduledReminders: [],
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === "undetermined")
        fake.permission = fake.promptResult;
      return fake.permission;
    },
    async replaceAll(reminders) {
      fake.scheduledReminders = reminders;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    emitTap: (caseId) => tapListeners.forEach((listener) => listener(caseId)),
  };
  return fake;
}

import { create } from "zustand";

import { planReminders, type Reminder } from "@/lib/cases/reminders";
import { getDateFormat } from "@/lib/dateFormat";
import type { ReminderPermission, Services } from "@/services/types";

import { useRecordStore } from "./recordStore";
import { getServices } from "./runtime";
import { useSessionStore } from "./sessionStore";

/** Moves the reconciliation after the paint of the tap that caused it, and merges a burst of changes. */
const RECONCILE_DELAY_MS = 300;

interface ReminderState {
  /** Null until the first reconciliation. */
  permission: ReminderPermission | null;
  hasFailed: boolean;
}

export const useReminderStore = create<ReminderState>(() => ({
  permission: null,
  hasFailed: false,
}));

/** Returns null while the cases are loading, when the device's reminders must stay as they are. */
function getExpectedReminders(
  services: Services,
  permission: ReminderPermission,
): Reminder[] | null {
  const isSignedOut = useSessionStore.getState().status === "signedOut";
  if (isSignedOut || permission !== "granted") return [];
  const records = useRecordStore.getState();
  if (!records.hasLoadedCases) return null;
  return planReminders(
    records,
    new Date(),
    getDateFormat(services.getLocaleSettings()),
  );
}

/** Never rejects: a failure sets `hasFailed`, which cases with a reminder display. */
async function reconcileReminders(services: Services): Promise<void> {
  try {
    const permission = await services.reminders.getPermission();
    useReminderStore.setState({ permission });
    const reminders = getExpectedReminders(services, permission);
    if (reminders) await services.reminders.replaceAll(reminders);
    useReminderStore.setState({ hasFailed: false });
  } catch {
    useReminderStore.setState({ hasFailed: true });
  }
}

/** Asks for the notification permission if it is undetermined, then schedules the reminders. */
export async function enableReminders(): Promise<void> {
  const services = getServices();
  if ((await services.reminders.getPermission()) === "undetermined") {
    await services.reminders.requestPermission();
  }
  await reconcileReminders(services);
}

/** Keeps the device's reminders equal to the account's until the returned function is called. */
export function startReminderSync(services: Services): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function reconcileNow(): void {
    clearTimeout(timer);
    timer = undefined;
    void reconcileReminders(services);
  }
  const subscriptions = [
    useRecordStore.subscribe(() => {
      timer ??= setTimeout(reconcileNow, RECONCILE_DELAY_MS);
    }),
    useSessionStore.subscribe(({ status }, previous) => {
      if (status !== previous.status) reconcileNow();
    }),
    // Timers freeze in the background, and the permission can change there.
    services.appState.subscribe(reconcileNow),
  ];
  reconcileNow();
  return () => {
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Reminder } from "@/lib/cases/reminders";
import { TaskQueue } from "@/storage/taskQueue";

import type { ReminderPermission, Reminders, Unsubscribe } from "./types";

const CHANNEL_ID = "case-reminders";

// Android 13 reports the status "denied" before its first prompt, so `canAskAgain` decides.
// It reports `granted` with the status "denied" when notifications are off in Settings.
function toReminderPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (status === "granted") return "granted";
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Case reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<ReminderPermission> {
  return toReminderPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<ReminderPermission> {
  // Android 13 shows no prompt until a channel exists.
  await ensureChannel();
  return toReminderPermission(
    await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    }),
  );
}

/** The identifier covers the whole content, so a changed reminder gets a new one. */
function getIdentifier({ caseId, fireAt, title, body }: Reminder): string {
  return [caseId, fireAt.getTime(), title, body].join("|");
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  const { caseId, fireAt, title, body } = reminder;
  await Notifications.scheduleNotificationAsync({
    identifier: getIdentifier(reminder),
    content: { title, body, sound: true, data: { caseId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

async function reconcileNotifications(
  reminders: readonly Reminder[],
): Promise<void> {
  const unscheduled = new Map(
    reminders.map((reminder) => [getIdentifier(reminder), reminder]),
  );
  for (const {
    identifier,
  } of await Notifications.getAllScheduledNotificationsAsync()) {
    const isExpected = unscheduled.delete(identifier);
    if (!isExpected)
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (unscheduled.size > 0) await ensureChannel();
  for (const reminder of unscheduled.values()) {
    // iOS rejects a trigger that is not in the future.
    if (reminder.fireAt.getTime() > Date.now())
      await scheduleReminder(reminder);
  }
}

function subscribeToTaps(listener: (caseId: string) => void): Unsubscribe {
  function handleResponse(
    response: Notifications.NotificationResponse | null,
  ): void {
    const caseId = response?.notification.request.content.data?.caseId;
    if (typeof caseId !== "string") return;
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    listener(caseId);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDeviceReminders(): Reminders {
  // Without a handler, a reminder that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Calls run in order, so that the last list wins.
  const reconciliations = new TaskQueue();

  function replaceAll(reminders: readonly Reminder[]): Promise<void> {
    return reconciliations.enqueue(() => reconcileNotifications(reminders));
  }

  return { getPermission, requestPermission, replaceAll, subscribeToTaps };
}

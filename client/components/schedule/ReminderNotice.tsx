import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import { useServices } from "@/hooks/useServices";
import { runAndReportError } from "@/stores/overlayStore";
import { enableReminders, useReminderStore } from "@/stores/reminderStore";

const NOTICES = {
  denied: {
    title: "Notifications are off",
    message:
      "This reminder cannot appear until you allow notifications in Settings.",
    actionLabel: "Open Settings",
  },
  undetermined: {
    title: "Notifications are not allowed yet",
    message: "Allow them to get this reminder on this phone.",
    actionLabel: "Allow notifications",
  },
  failed: {
    title: "Reminder not set",
    message: "This phone could not schedule the reminder.",
    actionLabel: "Try again",
  },
};

/** Explains why a case's reminder will not fire on this device. Renders nothing when it will. */
export function ReminderNotice(): ReactElement | null {
  const { openSettings } = useServices();
  const state = useReminderStore(({ permission, hasFailed }) =>
    hasFailed ? "failed" : permission,
  );
  if (state === null || state === "granted") return null;
  const { actionLabel, ...text } = NOTICES[state];
  const action = state === "denied" ? openSettings : enableReminders;
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      {...text}
      action={{ label: actionLabel, onPress: () => runAndReportError(action) }}
    />
  );
}

import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { ChipBar } from "@/components/ChipBar";
import { Field } from "@/components/Field";
import { ReminderNotice } from "@/components/schedule/ReminderNotice";
import type { CaseFormControl } from "@/hooks/useCaseForm";
import { useNow } from "@/hooks/useNow";
import {
  formatReminderOffset,
  getReminderTime,
  REMINDER_PRESETS_MIN,
} from "@/lib/cases/reminders";
import { runAndReportError } from "@/stores/overlayStore";
import { enableReminders } from "@/stores/reminderStore";

const REMINDER_OPTIONS = [
  { value: null, label: "None" },
  ...REMINDER_PRESETS_MIN.map((value) => ({
    value,
    label: formatReminderOffset(value),
  })),
];

export function ReminderField({
  control,
}: {
  control: CaseFormControl;
}): ReactElement {
  const {
    field: { value: reminderMin, onChange },
  } = useController({ control, name: "reminderMin" });
  const startAt = useWatch({ control, name: "startAt" });
  const now = useNow();
  const fireAt = getReminderTime({ startAt, reminderMin });
  const hasPassed = fireAt !== null && fireAt <= now;

  function selectReminder(value: number | null): void {
    onChange(value);
    if (value !== null) runAndReportError(enableReminders);
  }

  return (
    <>
      <Field
        label="Reminder"
        hint={
          hasPassed
            ? "That time has passed, so no reminder will appear."
            : undefined
        }
      >
        <ChipBar
          label="Reminder"
          options={REMINDER_OPTIONS}
          value={reminderMin}
          onChange={selectReminder}
        />
      </Field>
      {reminderMin !== null && <ReminderNotice />}
    </>
  );
}

import { minutesInDay } from "date-fns/constants";
import { isSameDay } from "date-fns/isSameDay";
import { subMinutes } from "date-fns/subMinutes";

import type { DateFormat } from "@/lib/dateFormat";
import { formatDuration } from "@/lib/formatDuration";
import { joinDetails } from "@/lib/joinDetails";

import { getCaseInterval } from "./caseInterval";
import type { Case, CaseDetails, CaseRecords } from "./caseSchema";
import { formatOperatingRoom } from "./operatingRoom";
import { findActiveCases } from "./upcomingCases";

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

export const REMINDER_PRESETS_MIN = [15, 30, 60, 120, minutesInDay];

export interface Reminder {
  caseId: string;
  fireAt: Date;
  title: string;
  body: string;
}

export function formatReminderOffset(reminderMin: number): string {
  if (reminderMin === minutesInDay) return "1 day before";
  return `${formatDuration(reminderMin)} before`;
}

export function getReminderTime({
  startAt,
  reminderMin,
}: Pick<CaseDetails, "startAt" | "reminderMin">): Date | null {
  return reminderMin === null ? null : subMinutes(startAt, reminderMin);
}

// The text appears on the lock screen, so it holds only the time and the OR.
function buildReminder(
  { id, startAt, orName }: Case,
  fireAt: Date,
  dateFormat: DateFormat,
): Reminder {
  return {
    caseId: id,
    fireAt,
    title: `Case at ${dateFormat.formatTime(startAt)}`,
    body: joinDetails(
      !isSameDay(fireAt, startAt) && dateFormat.formatShortDay(startAt),
      formatOperatingRoom(orName),
    ),
  };
}

/**
 * Returns the soonest reminders of the unstarted cases that start after `now`. An overdue
 * one stays listed, because an inexact Android alarm can still be pending after `fireAt`.
 */
export function planReminders(
  records: CaseRecords,
  now: Date,
  dateFormat: DateFormat,
): Reminder[] {
  const candidates = findActiveCases(records, "scheduled")
    .filter((candidate) => getCaseInterval(candidate).start > now.getTime())
    .flatMap((surgicalCase) => {
      const fireAt = getReminderTime(surgicalCase);
      return fireAt ? [{ surgicalCase, fireAt }] : [];
    })
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
  const overdueCount = candidates.filter(({ fireAt }) => fireAt <= now).length;
  return candidates
    .slice(0, overdueCount + MAX_REMINDER_COUNT)
    .map(({ surgicalCase, fireAt }) =>
      buildReminder(surgicalCase, fireAt, dateFormat),
    );
}

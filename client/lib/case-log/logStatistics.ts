import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { startOfMonth } from "date-fns/startOfMonth";

import { getRoundedMedian } from "@/lib/median";

import type { LogEntry } from "./logEntries";
import { groupByMonth } from "./logGroups";

export interface LogTotals {
  caseCount: number;
  /** Cases with a measured duration. */
  timedCaseCount: number;
  /** The sum of measured durations; planned minutes are excluded. */
  timedMinutes: number;
  timeOutCount: number;
  /** Cases with at least one milestone: the denominator of `timeOutPercent`. */
  timelineCaseCount: number;
  /** Rounded down, so 100 means every case. Null when no case has a milestone. */
  timeOutPercent: number | null;
}

export interface MedianDurations {
  actualMin: number;
  plannedMin: number;
  caseCount: number;
}

export interface MonthCount {
  monthStart: number;
  caseCount: number;
}

export function selectTimedEntries(entries: readonly LogEntry[]): LogEntry[] {
  return entries.filter(({ duration }) => !duration.isPlanned);
}

export function getLogTotals(entries: readonly LogEntry[]): LogTotals {
  const timedEntries = selectTimedEntries(entries);
  const timeOutCount = entries.filter((entry) => entry.hasTimeOut).length;
  // A case logged afterwards has no timeline, so its Time Out is unknown, not missed.
  const timelineCaseCount = entries.filter(({ milestones }) =>
    milestones.some(({ deletedAt }) => deletedAt === null),
  ).length;
  return {
    caseCount: entries.length,
    timedCaseCount: timedEntries.length,
    timedMinutes: timedEntries.reduce(
      (sum, { duration }) => sum + duration.minutes,
      0,
    ),
    timeOutCount,
    timelineCaseCount,
    timeOutPercent:
      timelineCaseCount === 0
        ? null
        : Math.floor((100 * timeOutCount) / timelineCaseCount),
  };
}

/** Returns the medians over the timed `entries`, or null when none is timed. */
export function getMedianDurations(
  entries: readonly LogEntry[],
): MedianDurations | null {
  const timedEntries = selectTimedEntries(entries);
  const actualMin = getRoundedMedian(
    timedEntries.map(({ duration }) => duration.minutes),
  );
  const plannedMin = getRoundedMedian(
    timedEntries.map(({ surgicalCase }) => surgicalCase.durationMin),
  );
  if (actualMin === null || plannedMin === null) return null;
  return { actualMin, plannedMin, caseCount: timedEntries.length };
}

/** Counts `entries` (latest first) for every month that they span, earliest month first. */
export function countCasesByMonth(entries: readonly LogEntry[]): MonthCount[] {
  const latest = entries[0];
  const earliest = entries.at(-1);
  if (!latest || !earliest) return [];
  const counts = new Map(
    groupByMonth(entries).map((group) => [
      group.monthStart,
      group.entries.length,
    ]),
  );
  return eachMonthOfInterval({
    start: earliest.startTime,
    end: latest.startTime,
  }).map((month) => {
    const monthStart = startOfMonth(month).getTime();
    return { monthStart, caseCount: counts.get(monthStart) ?? 0 };
  });
}

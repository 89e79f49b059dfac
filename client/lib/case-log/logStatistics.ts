import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { max } from "date-fns/max";
import { min } from "date-fns/min";
import { startOfMonth } from "date-fns/startOfMonth";
import { subMonths } from "date-fns/subMonths";

import { getRoundedMedian } from "@/lib/median";

import type { DateRange } from "./dateRanges";
import type { LogEntry } from "./logEntries";
import { groupByMonth } from "./logGroups";

/** The number of months that the chart shows at once. */
export const CHART_MONTH_COUNT = 6;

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

function selectTimedEntries(entries: readonly LogEntry[]): LogEntry[] {
  return entries.filter(({ duration }) => !duration.isPlanned);
}

export function getLogTotals(entries: readonly LogEntry[]): LogTotals {
  const timedEntries = selectTimedEntries(entries);
  const timeOutCount = entries.filter((entry) => entry.hasTimeOut).length;
  // A case logged afterwards has no timeline, so its Time Out is unknown, not missed.
  const timelineCaseCount = entries.filter((entry) => entry.hasTimeline).length;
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

/**
 * Counts `entries` (latest first) by month, earliest month first. Inside `range`,
 * empty months extend the result up to `today` and to `CHART_MONTH_COUNT` months.
 */
export function countCasesByMonth(
  entries: readonly LogEntry[],
  range: DateRange | null,
  today: Date,
): MonthCount[] {
  const latest = entries[0];
  const earliest = entries.at(-1);
  if (!latest || !earliest) return [];
  const end = max([latest.startTime, min([range?.lastDay ?? today, today])]);
  const paddedStart = min([
    earliest.startTime,
    subMonths(end, CHART_MONTH_COUNT - 1),
  ]);
  const start = range ? max([paddedStart, range.firstDay]) : paddedStart;
  const counts = new Map(
    groupByMonth(entries).map((group) => [
      group.monthStart,
      group.entries.length,
    ]),
  );
  return eachMonthOfInterval({ start, end }).map((month) => {
    const monthStart = startOfMonth(month).getTime();
    return { monthStart, caseCount: counts.get(monthStart) ?? 0 };
  });
}

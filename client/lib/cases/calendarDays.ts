import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";

import {
  compareStartAscending,
  getCaseInterval,
  hasIntersection,
  selectNearbyCases,
  type TimeInterval,
} from "./caseInterval";
import type { Case } from "./caseSchema";

/** Returns the local calendar day of `date` as "2027-01-12". */
export function toDayKey(date: Date | string | number): string {
  return formatISO(date, { representation: "date" });
}

/** Returns local midnight of `dayKey`; `new Date(dayKey)` would return UTC midnight. */
export function parseDayKey(dayKey: string): Date {
  return parseISO(dayKey);
}

/** Returns the local day of `date` at the hour and minute of `time`. */
export function combineDateAndTime(date: Date, time: Date): Date {
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    time.getHours(),
    time.getMinutes(),
  );
}

/** Returns the interval that covers the local days `firstDay` to `lastDay`, inclusive. */
export function getDaysInterval(firstDay: Date, lastDay: Date): TimeInterval {
  return {
    start: startOfDay(firstDay).getTime(),
    end: startOfDay(addDays(lastDay, 1)).getTime(),
  };
}

/** Returns the non-deleted cases whose planned time intersects `interval`, earliest first. */
export function findCasesInInterval(
  cases: Iterable<Case>,
  interval: TimeInterval,
): Case[] {
  return selectNearbyCases(cases, interval)
    .filter(
      (surgicalCase) =>
        surgicalCase.deletedAt === null &&
        hasIntersection(getCaseInterval(surgicalCase), interval),
    )
    .sort(compareStartAscending);
}

/** An overnight case is on both of its days. */
export function findCasesOnDay(cases: Iterable<Case>, dayKey: string): Case[] {
  const day = parseDayKey(dayKey);
  return findCasesInInterval(cases, getDaysInterval(day, day));
}

/** Includes a month on each side of the month that starts on `monthKey`. */
export function findCasesAroundMonth(
  cases: Iterable<Case>,
  monthKey: string,
): Case[] {
  const monthStart = parseDayKey(monthKey);
  const firstDay = addMonths(monthStart, -1);
  const lastDay = endOfMonth(addMonths(monthStart, 1));
  return findCasesInInterval(cases, getDaysInterval(firstDay, lastDay));
}

/** Counts the non-cancelled cases on each day from `startKey` up to but excluding `endKey`. */
export function countCasesByDay(
  cases: Iterable<Case>,
  startKey: string,
  endKey: string,
): Map<string, number> {
  const start = parseDayKey(startKey);
  const end = addDays(parseDayKey(endKey), -1);
  const caseIntervals = findCasesInInterval(cases, getDaysInterval(start, end))
    .filter(({ status }) => status !== "cancelled")
    .map(getCaseInterval);
  return new Map(
    eachDayOfInterval({ start, end }).map((day) => {
      const dayInterval = getDaysInterval(day, day);
      const matches = caseIntervals.filter((interval) =>
        hasIntersection(interval, dayInterval),
      );
      return [toDayKey(day), matches.length];
    }),
  );
}

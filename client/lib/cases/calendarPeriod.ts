import { add } from "date-fns/add";
import { daysInWeek } from "date-fns/constants";
import { startOfMonth } from "date-fns/startOfMonth";
import { subDays } from "date-fns/subDays";

import { parseDayKey, toDayKey } from "./calendarDays";

export type CalendarUnit = "month" | "week";

/** Returns the first day of the month or week that contains `dayKey`. `firstWeekday` 0 is Sunday. */
export function getPeriodStartKey(
  dayKey: string,
  unit: CalendarUnit,
  firstWeekday: number,
): string {
  const day = parseDayKey(dayKey);
  const weekdayIndex = (day.getDay() - firstWeekday + daysInWeek) % daysInWeek;
  return toDayKey(
    unit === "month" ? startOfMonth(day) : subDays(day, weekdayIndex),
  );
}

export function addPeriods(
  startKey: string,
  unit: CalendarUnit,
  count: number,
): string {
  return toDayKey(
    add(
      parseDayKey(startKey),
      unit === "month" ? { months: count } : { weeks: count },
    ),
  );
}

/** Returns the day to select `offset` periods from `startKey`: today if it is in that period, else its first day. */
export function selectDayInPeriod(
  startKey: string,
  unit: CalendarUnit,
  offset: number,
  todayKey: string,
): string {
  const firstDayKey = addPeriods(startKey, unit, offset);
  const hasToday =
    todayKey >= firstDayKey && todayKey < addPeriods(firstDayKey, unit, 1);
  return hasToday ? todayKey : firstDayKey;
}

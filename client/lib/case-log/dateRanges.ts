import { addYears } from "date-fns/addYears";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfYear } from "date-fns/endOfYear";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";
import { subDays } from "date-fns/subDays";
import { subMonths } from "date-fns/subMonths";

/** Local days, both inclusive; the time of day is ignored. */
export interface DateRange {
  firstDay: Date;
  lastDay: Date;
}

export const RANGE_PRESETS = [
  "all",
  "last30Days",
  "last6Months",
  "thisYear",
  "academicYear",
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

export const RANGE_PRESET_LABELS: Record<RangePreset, string> = {
  all: "All time",
  last30Days: "30 days",
  last6Months: "6 months",
  thisYear: "This year",
  academicYear: "Academic year",
};

const JULY_MONTH_INDEX = 6;

function getAcademicYear(today: Date): DateRange {
  const startYear =
    today.getFullYear() - (today.getMonth() < JULY_MONTH_INDEX ? 1 : 0);
  const firstDay = new Date(startYear, JULY_MONTH_INDEX, 1);
  return { firstDay, lastDay: subDays(addYears(firstDay, 1), 1) };
}

/** Returns null for "all". The academic year runs from July 1 to June 30. */
export function getPresetRange(
  preset: RangePreset,
  today: Date,
): DateRange | null {
  switch (preset) {
    case "all":
      return null;
    case "last30Days":
      return { firstDay: subDays(today, 29), lastDay: today };
    case "last6Months":
      return {
        firstDay: startOfMonth(subMonths(today, 5)),
        lastDay: endOfMonth(today),
      };
    case "thisYear":
      return { firstDay: startOfYear(today), lastDay: endOfYear(today) };
    case "academicYear":
      return getAcademicYear(today);
  }
}

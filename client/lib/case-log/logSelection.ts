import { parseDayKey } from "@/lib/cases/calendarDays";

import { getPresetRange, type RangePreset } from "./dateRanges";
import {
  type FieldFilters,
  type LogFilter,
  NO_FIELD_FILTERS,
} from "./logFilter";

export interface CustomRange {
  firstDayKey: string;
  lastDayKey: string;
}

/** The state of the log's filter controls. It is serializable, as route params must be. */
export interface LogSelection extends FieldFilters {
  range: RangePreset | CustomRange;
}

export const DEFAULT_LOG_SELECTION: LogSelection = {
  ...NO_FIELD_FILTERS,
  range: "last6Months",
};

export const UNFILTERED_LOG_SELECTION: LogSelection = {
  ...NO_FIELD_FILTERS,
  range: "all",
};

export function resolveLogFilter(
  { range, ...fieldFilters }: LogSelection,
  todayKey: string,
): LogFilter {
  return {
    ...fieldFilters,
    range:
      typeof range === "string"
        ? getPresetRange(range, parseDayKey(todayKey))
        : {
            firstDay: parseDayKey(range.firstDayKey),
            lastDay: parseDayKey(range.lastDayKey),
          },
  };
}

/** Sets one bound of `range` to `dayKey`, and the other too if the range would be reversed. */
export function setRangeBound(
  range: CustomRange,
  bound: keyof CustomRange,
  dayKey: string,
): CustomRange {
  const result = { ...range, [bound]: dayKey };
  return result.firstDayKey <= result.lastDayKey
    ? result
    : { firstDayKey: dayKey, lastDayKey: dayKey };
}

/** Returns a selection that includes a past case starting at `startAt`. */
export function getSelectionIncluding(
  startAt: string,
  todayKey: string,
): LogSelection {
  const { range } = resolveLogFilter(DEFAULT_LOG_SELECTION, todayKey);
  return range && new Date(startAt) < range.firstDay
    ? UNFILTERED_LOG_SELECTION
    : DEFAULT_LOG_SELECTION;
}

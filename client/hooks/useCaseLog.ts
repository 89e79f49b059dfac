import { useEffect } from "react";

import { type LogEntry, preloadLogEntries } from "@/lib/case-log/logEntries";
import {
  buildLogEntriesInRange,
  filterLogEntries,
  type LogFilter,
} from "@/lib/case-log/logFilter";
import {
  type LogSelection,
  resolveLogFilter,
} from "@/lib/case-log/logSelection";
import {
  countCasesByMonth,
  getLogTotals,
  type LogTotals,
  type MonthCount,
} from "@/lib/case-log/logStatistics";
import { parseDayKey } from "@/lib/cases/calendarDays";

import { useAfterPaint } from "./useAfterPaint";
import { useCaseRecords } from "./useCaseRecords";
import { useCanMountOffscreen } from "./useMountStages";
import { useTodayKey } from "./useTodayKey";

export interface CaseLog {
  selection: LogSelection;
  filter: LogFilter;
  /** The entries in the date range, before the surgeon, specialty and role filters. */
  rangeEntries: readonly LogEntry[];
  entries: readonly LogEntry[];
  totals: LogTotals;
  monthCounts: readonly MonthCount[];
}

export function useCaseLog(selection: LogSelection): CaseLog {
  const records = useCaseRecords();
  const todayKey = useTodayKey();
  const canPreload = useCanMountOffscreen();
  useEffect(
    () => (canPreload ? preloadLogEntries(records) : undefined),
    [canPreload, records],
  );

  // The tapped control answers first, and the results follow it.
  const appliedSelection = useAfterPaint(selection);
  const filter = resolveLogFilter(appliedSelection, todayKey);
  const rangeEntries = buildLogEntriesInRange(records, filter.range);
  const entries = filterLogEntries(rangeEntries, filter);
  const monthCounts = countCasesByMonth(
    entries,
    filter.range,
    parseDayKey(todayKey),
  );
  return {
    selection,
    filter,
    rangeEntries,
    entries,
    totals: getLogTotals(entries),
    monthCounts,
  };
}

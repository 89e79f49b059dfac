import { getDaysInterval } from "@/lib/cases/calendarDays";
import { selectNearbyCases } from "@/lib/cases/caseInterval";
import type { CaseRecords } from "@/lib/cases/caseSchema";
import type { DateFormat } from "@/lib/dateFormat";
import { joinDetails } from "@/lib/joinDetails";
import { toLabelKey } from "@/lib/labelKey";

import { type DateRange, RANGE_PRESET_LABELS } from "./dateRanges";
import { buildLogEntries, type LogEntry } from "./logEntries";
import { groupByField } from "./logGroups";

export const FILTER_FIELDS = ["surgeonName", "specialty", "ownerRole"] as const;

export type FilterField = (typeof FILTER_FIELDS)[number];

/** A null value matches every case. */
export type FieldFilters = Record<FilterField, string | null>;

export interface LogFilter extends FieldFilters {
  range: DateRange | null;
}

export const NO_FIELD_FILTERS: FieldFilters = {
  surgeonName: null,
  specialty: null,
  ownerRole: null,
};

/** A case belongs to the local day on which it starts. A null `range` includes every day. */
export function buildLogEntriesInRange(
  records: CaseRecords,
  range: DateRange | null,
): LogEntry[] {
  if (!range) return buildLogEntries(records);
  const days = getDaysInterval(range.firstDay, range.lastDay);
  const candidates = selectNearbyCases(records.cases.values(), days);
  return buildLogEntries(records, candidates).filter(
    ({ startTime }) => startTime >= days.start && startTime < days.end,
  );
}

function filterByField(
  entries: readonly LogEntry[],
  field: FilterField,
  value: string,
): LogEntry[] {
  const key = toLabelKey(value);
  const group = groupByField(entries, field).find(
    ({ label }) => label !== null && toLabelKey(label) === key,
  );
  return group?.entries ?? [];
}

export function filterLogEntries(
  entries: readonly LogEntry[],
  filter: FieldFilters,
): readonly LogEntry[] {
  let matches = entries;
  for (const field of FILTER_FIELDS) {
    const value = filter[field];
    if (value !== null) matches = filterByField(matches, field, value);
  }
  return matches;
}

/** Returns "Jul 1, 2026 – Jun 30, 2027 · Dr. Rivera". */
export function describeLogFilter(
  filter: LogFilter,
  { formatDate }: DateFormat,
): string {
  const { range } = filter;
  return joinDetails(
    range
      ? `${formatDate(range.firstDay)} – ${formatDate(range.lastDay)}`
      : RANGE_PRESET_LABELS.all,
    ...FILTER_FIELDS.map((field) => filter[field]),
  );
}

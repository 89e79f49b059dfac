import { startOfMonth } from "date-fns/startOfMonth";

import { toLabelKey } from "@/lib/labelKey";
import { compareKeys } from "@/lib/searchText";

import type { LogEntry } from "./logEntries";

export type GroupField =
  "procedure" | "surgeonName" | "specialty" | "ownerRole";

export interface LogGroup {
  /** The latest spelling of the value, or null for cases without one. */
  label: string | null;
  entries: LogEntry[];
}

export interface MonthGroup {
  /** Local midnight of the month's first day, in epoch milliseconds. */
  monthStart: number;
  entries: LogEntry[];
}

/** Groups `entries` by `field`, ignoring letter case, accents and spacing; largest group first. */
export function groupByField(
  entries: readonly LogEntry[],
  field: GroupField,
): LogGroup[] {
  const groupsByKey = new Map<string, LogGroup>();
  // Labels repeat, so each distinct spelling is normalized only once.
  const groupsByLabel = new Map<string | null, LogGroup>();
  for (const entry of entries) {
    const label = entry.surgicalCase[field];
    let group = groupsByLabel.get(label);
    if (!group) {
      const key = toLabelKey(label ?? "");
      group = groupsByKey.get(key) ?? { label, entries: [] };
      groupsByKey.set(key, group);
      groupsByLabel.set(label, group);
    }
    group.entries.push(entry);
  }
  return Array.from(groupsByKey)
    .sort(
      ([firstKey, first], [secondKey, second]) =>
        second.entries.length - first.entries.length ||
        compareKeys(firstKey, secondKey),
    )
    .map(([, group]) => group);
}

/** Groups `entries`, which must be sorted latest first, by local month. */
export function groupByMonth(entries: readonly LogEntry[]): MonthGroup[] {
  const groups: MonthGroup[] = [];
  let group: MonthGroup | undefined;
  for (const entry of entries) {
    if (!group || entry.startTime < group.monthStart) {
      const monthStart = startOfMonth(entry.startTime).getTime();
      group = { monthStart, entries: [] };
      groups.push(group);
    }
    group.entries.push(entry);
  }
  return groups;
}

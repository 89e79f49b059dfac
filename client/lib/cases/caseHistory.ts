import type { Card } from "@/lib/cards/cardSchema";
import { buildLogEntries } from "@/lib/case-log/logEntries";
import { getMedianDurations } from "@/lib/case-log/logStatistics";
import { toLabelKey } from "@/lib/labelKey";
import { LIMITS } from "@/lib/limits";

import { compareStartDescending, getCaseInterval } from "./caseInterval";
import type { Case, CaseDetails, CaseMember, CaseRecords } from "./caseSchema";
import { getLinkedCardFields } from "./linkedCard";
import { UNASSIGNED_OR_NAME } from "./operatingRoom";

export const DEFAULT_DURATION_MIN = 60;

/** The number of latest cases that supply suggestions. */
const SUGGESTION_CASE_COUNT = 200;

export interface RecentValues {
  procedure: string[];
  surgeonName: string[];
  specialty: string[];
  ownerRole: string[];
  orName: string[];
  members: CaseMember[];
}

export interface DurationSuggestion {
  durationMin: number;
  caseCount: number;
}

/** Returns the non-deleted, non-cancelled `cases`, latest first. */
function listCaseHistory(cases: Iterable<Case>): Case[] {
  return Array.from(cases)
    .filter(({ deletedAt, status }) => !deletedAt && status !== "cancelled")
    .sort(compareStartDescending);
}

/** Keeps the first of the `values` whose labels have the same `toLabelKey`. */
export function removeDuplicateLabels<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string = String,
): Value[] {
  const valuesByKey = new Map<string, Value>();
  for (const value of values) {
    const key = toLabelKey(getLabel(value));
    if (!valuesByKey.has(key)) valuesByKey.set(key, value);
  }
  return Array.from(valuesByKey.values());
}

/** Returns the distinct values of the user's latest cases, latest first. */
export function getRecentValues(cases: Iterable<Case>): RecentValues {
  const recentCases = listCaseHistory(cases).slice(0, SUGGESTION_CASE_COUNT);
  function listValues(field: Exclude<keyof RecentValues, "members">): string[] {
    return removeDuplicateLabels(
      recentCases.flatMap((recentCase) => recentCase[field] ?? []),
    );
  }
  return {
    procedure: listValues("procedure"),
    surgeonName: listValues("surgeonName"),
    specialty: listValues("specialty"),
    ownerRole: listValues("ownerRole"),
    orName: listValues("orName").filter((name) => name !== UNASSIGNED_OR_NAME),
    members: removeDuplicateLabels(
      recentCases.flatMap(({ members }) => members),
      ({ name }) => name,
    ),
  };
}

/** Returns the median measured duration of the cases linked to `cardId`, if it is a valid `durationMin`. */
export function suggestDuration(
  records: CaseRecords,
  cardId: string,
): DurationSuggestion | null {
  const medians = getMedianDurations(
    buildLogEntries(records, (candidate) => candidate.cardId === cardId),
  );
  if (!medians) return null;
  const { actualMin, caseCount } = medians;
  const isValid =
    actualMin >= LIMITS.minDurationMin && actualMin <= LIMITS.maxDurationMin;
  return isValid ? { durationMin: actualMin, caseCount } : null;
}

/** Returns a case for `card` that starts at `now`, with the user's last OR, role and duration. */
export function buildStartNowDetails(
  card: Card,
  cases: Iterable<Case>,
  now: Date,
): CaseDetails {
  const history = listCaseHistory(cases);
  const pastCases = history.filter(
    (candidate) => getCaseInterval(candidate).start <= now.getTime(),
  );
  const lastCase = pastCases[0] ?? history.at(-1);
  const lastCaseOfCard = pastCases.find(({ cardId }) => cardId === card.id);
  return {
    ...getLinkedCardFields(card),
    ownerRole: lastCase?.ownerRole ?? null,
    startAt: now.toISOString(),
    durationMin:
      (lastCaseOfCard ?? lastCase)?.durationMin ?? DEFAULT_DURATION_MIN,
    orName: lastCase?.orName ?? UNASSIGNED_OR_NAME,
    reminderMin: null,
    members: [],
  };
}

import { millisecondsInDay } from "date-fns/constants";

import type { Card } from "@/lib/cards/cardSchema";
import { buildLogEntries } from "@/lib/case-log/logEntries";
import { getMedianDurations } from "@/lib/case-log/logStatistics";
import { listDistinctLabels } from "@/lib/distinctLabels";
import { toLabelKey } from "@/lib/labelKey";
import { LIMITS } from "@/lib/limits";
import { getSearchWords, matchesWordPrefixes } from "@/lib/searchText";

import {
  compareStartDescending,
  getCaseInterval,
  selectNearbyCases,
} from "./caseInterval";
import type { Case, CaseDetails, CaseMember, CaseRecords } from "./caseSchema";
import { getLinkedCardFields } from "./linkedCard";
import { UNASSIGNED_OR_NAME } from "./operatingRoom";

export const DEFAULT_DURATION_MIN = 60;

/** The number of latest cases that supply suggestions. */
const SUGGESTION_CASE_COUNT = 200;
const RECENT_PERIOD_MS = 180 * millisecondsInDay;
const MAX_MEMBER_SUGGESTION_COUNT = 12;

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

function selectRecentPeriod(cases: readonly Case[], now: Date): Case[] {
  const start = now.getTime() - RECENT_PERIOD_MS;
  return selectNearbyCases(cases, { start, end: Infinity });
}

/** Returns the latest `SUGGESTION_CASE_COUNT` cases. It sorts all of `cases` only if `RECENT_PERIOD_MS` holds fewer. */
function listRecentCases(cases: Iterable<Case>, now: Date): Case[] {
  const allCases = Array.from(cases);
  const periodHistory = listCaseHistory(selectRecentPeriod(allCases, now));
  const history =
    periodHistory.length < SUGGESTION_CASE_COUNT
      ? listCaseHistory(allCases)
      : periodHistory;
  return history.slice(0, SUGGESTION_CASE_COUNT);
}

/** Keeps the first of the `members` with each name. */
function listDistinctMembers(members: readonly CaseMember[]): CaseMember[] {
  const names = new Set(listDistinctLabels(members.map(({ name }) => name)));
  return members.filter(({ name }) => names.delete(name));
}

/** Returns the distinct values of the user's latest cases, latest first. */
export function getRecentValues(
  cases: Iterable<Case>,
  now: Date,
): RecentValues {
  const recentCases = listRecentCases(cases, now);
  function listValues(field: Exclude<keyof RecentValues, "members">): string[] {
    return listDistinctLabels(
      recentCases.map((recentCase) => recentCase[field]),
    );
  }
  return {
    procedure: listValues("procedure"),
    surgeonName: listValues("surgeonName"),
    specialty: listValues("specialty"),
    ownerRole: listValues("ownerRole"),
    orName: listValues("orName").filter((name) => name !== UNASSIGNED_OR_NAME),
    members: listDistinctMembers(recentCases.flatMap(({ members }) => members)),
  };
}

/** Returns the median measured duration of the cases linked to `cardId`, if it is a valid `durationMin`. */
export function suggestDuration(
  records: CaseRecords,
  cardId: string,
): DurationSuggestion | null {
  const cardCases = Array.from(records.cases.values()).filter(
    (candidate) => candidate.cardId === cardId,
  );
  const medians = getMedianDurations(buildLogEntries(records, cardCases));
  if (!medians) return null;
  const { actualMin, caseCount } = medians;
  const isValid =
    actualMin >= LIMITS.minDurationMin && actualMin <= LIMITS.maxDurationMin;
  return isValid ? { durationMin: actualMin, caseCount } : null;
}

function findLastStartedCase(
  cases: readonly Case[],
  now: Date,
): Case | undefined {
  return listCaseHistory(cases).find(
    (candidate) => getCaseInterval(candidate).start <= now.getTime(),
  );
}

/** Returns a case for `card` that starts at `now`, with the user's last OR, role and duration. */
export function buildStartNowDetails(
  card: Card,
  cases: Iterable<Case>,
  now: Date,
): CaseDetails {
  const allCases = Array.from(cases);
  const lastCase =
    findLastStartedCase(selectRecentPeriod(allCases, now), now) ??
    findLastStartedCase(allCases, now) ??
    listCaseHistory(allCases).at(-1);
  const lastCaseOfCard = findLastStartedCase(
    allCases.filter(({ cardId }) => cardId === card.id),
    now,
  );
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

/**
 * Returns the `candidates` who are not in `members`, and the index that a selected one takes.
 * While the last member has a partly typed name and no role, it returns the completions of that name.
 */
export function suggestMembers(
  candidates: readonly CaseMember[],
  members: readonly CaseMember[],
): { suggestions: CaseMember[]; targetIndex: number } {
  const memberKeys = members.map(({ name }) => toLabelKey(name));
  const available = listDistinctMembers(candidates).filter(
    ({ name }) => !memberKeys.includes(toLabelKey(name)),
  );
  const lastMember = members.at(-1);
  const isPartialName =
    lastMember?.role === "" &&
    !candidates.some(({ name }) => name === lastMember.name);
  const completions = isPartialName
    ? available.filter(({ name }) =>
        matchesWordPrefixes(
          getSearchWords(name),
          getSearchWords(lastMember.name),
        ),
      )
    : [];
  const hasCompletions = completions.length > 0;
  return {
    suggestions: (hasCompletions ? completions : available).slice(
      0,
      MAX_MEMBER_SUGGESTION_COUNT,
    ),
    targetIndex: hasCompletions ? members.length - 1 : members.length,
  };
}

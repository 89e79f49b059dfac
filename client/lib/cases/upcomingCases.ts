import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { isLoggedCase } from "@/lib/case-log/logEntries";

import { findCasesInInterval, findCasesOnDay, toDayKey } from "./calendarDays";
import { compareStartAscending, getCaseInterval } from "./caseInterval";
import type { Case, CaseRecords } from "./caseSchema";
import { getCaseStatus, isActiveStatus } from "./caseStatus";
import { isWithinMilestoneWindow } from "./milestoneTime";
import { getTimeline } from "./timeline";

/** An unstarted case counts as delayed, not skipped, for this long after its planned end or an earlier case's last milestone. */
const MAX_DELAY_MS = 2 * millisecondsInHour;

/** Returns the non-deleted cases with `status`, earliest first. */
export function findActiveCases(
  { cases, milestonesByCaseId }: CaseRecords,
  status: "scheduled" | "in_progress",
): Case[] {
  return Array.from(cases.values())
    .filter(
      (candidate) =>
        isActiveStatus(candidate.status) &&
        candidate.deletedAt === null &&
        getCaseStatus(candidate, milestonesByCaseId.get(candidate.id)) ===
          status,
    )
    .sort(compareStartAscending);
}

/** Returns the earliest scheduled or running case of `cardId` on the day of `now`. */
export function findActiveCaseOfCard(
  cases: Iterable<Case>,
  cardId: string,
  now: Date,
): Case | undefined {
  const activeCases = Array.from(cases).filter(
    (candidate) =>
      candidate.cardId === cardId && isActiveStatus(candidate.status),
  );
  return findCasesOnDay(activeCases, toDayKey(now))[0];
}

/** Returns the latest planned start of the completed cases with a milestone after `cutoffTime`. */
function findLastCompletedStart(
  { cases, milestonesByCaseId }: CaseRecords,
  cutoffTime: number,
): number | undefined {
  const start = cutoffTime - millisecondsInDay;
  return findCasesInInterval(cases.values(), { start, end: Infinity })
    .filter(
      (candidate) =>
        isLoggedCase(candidate) &&
        getTimeline(milestonesByCaseId.get(candidate.id)).some(
          ({ at }) => Date.parse(at) > cutoffTime,
        ),
    )
    .map((match) => getCaseInterval(match).start)
    .at(-1);
}

/** Returns the earliest unstarted case that is upcoming or delayed at `now`. */
function findNextScheduledCase(
  records: CaseRecords,
  now: Date,
): Case | undefined {
  const cutoffTime = now.getTime() - MAX_DELAY_MS;
  const lastStart = findLastCompletedStart(records, cutoffTime) ?? Infinity;
  return findActiveCases(records, "scheduled").find((candidate) => {
    const { start, end } = getCaseInterval(candidate);
    return end > cutoffTime || start >= lastStart;
  });
}

/** Returns the running case, else the next scheduled one, else one left running past its window. */
export function findUpNextCase(
  records: CaseRecords,
  now: Date,
): Case | undefined {
  const runningCases = findActiveCases(records, "in_progress");
  return (
    runningCases.findLast(({ startAt }) =>
      isWithinMilestoneWindow(now, startAt),
    ) ??
    findNextScheduledCase(records, now) ??
    runningCases.at(-1)
  );
}

import { millisecondsInHour } from "date-fns/constants";

import { compareStartAscending, getCaseInterval } from "./caseInterval";
import type { Case, CaseRecords } from "./caseSchema";
import { getCaseStatus, isActiveStatus } from "./caseStatus";
import { isWithinMilestoneWindow } from "./milestoneTime";

/** How long after its planned end an unstarted case still counts as delayed, not skipped. */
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

/** Returns the earliest unstarted case that is upcoming or delayed at `now`. */
function findNextScheduledCase(
  records: CaseRecords,
  now: Date,
): Case | undefined {
  return findActiveCases(records, "scheduled").find(
    (candidate) =>
      getCaseInterval(candidate).end + MAX_DELAY_MS > now.getTime(),
  );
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

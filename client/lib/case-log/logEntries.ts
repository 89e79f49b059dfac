import { type CaseDuration, getCaseDuration } from "@/lib/cases/caseDuration";
import type { Case, CaseRecords, Milestone } from "@/lib/cases/caseSchema";
import { runInBatches } from "@/lib/runInBatches";

/** A completed case with the values that the log derives from it. */
export interface LogEntry {
  surgicalCase: Case;
  /** Unordered, soft-deleted ones included. */
  milestones: readonly Milestone[];
  duration: CaseDuration;
  hasTimeline: boolean;
  hasTimeOut: boolean;
  /** `startAt` in epoch milliseconds. */
  startTime: number;
}

const CASES_PER_BATCH = 500;
const NO_MILESTONES: readonly Milestone[] = [];

// Records are immutable, so only changed cases are derived again.
const entriesByCase = new WeakMap<Case, LogEntry>();

function getLogEntry(surgicalCase: Case, milestones = NO_MILESTONES): LogEntry {
  const cachedEntry = entriesByCase.get(surgicalCase);
  if (cachedEntry?.milestones === milestones) return cachedEntry;
  const entry = {
    surgicalCase,
    milestones,
    duration: getCaseDuration(surgicalCase, milestones),
    hasTimeline: milestones.some(({ deletedAt }) => deletedAt === null),
    hasTimeOut: milestones.some(
      ({ type, deletedAt }) => type === "time_out" && deletedAt === null,
    ),
    startTime: Date.parse(surgicalCase.startAt),
  };
  entriesByCase.set(surgicalCase, entry);
  return entry;
}

export function isLoggedCase({ status, deletedAt }: Case): boolean {
  return status === "completed" && deletedAt === null;
}

/** Returns the completed cases among `candidates`, latest first. */
export function buildLogEntries(
  { cases, milestonesByCaseId }: CaseRecords,
  candidates: Iterable<Case> = cases.values(),
): LogEntry[] {
  return Array.from(candidates)
    .filter(isLoggedCase)
    .map((match) => getLogEntry(match, milestonesByCaseId.get(match.id)))
    .sort((first, second) => second.startTime - first.startTime);
}

/** Derives every entry in the background, so that a wider date range finds it cached. Returns a function that cancels. */
export function preloadLogEntries(records: CaseRecords): () => void {
  const pendingCases = Array.from(records.cases.values());
  return runInBatches(() => {
    buildLogEntries(records, pendingCases.splice(-CASES_PER_BATCH));
    return pendingCases.length > 0;
  });
}

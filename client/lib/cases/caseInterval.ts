import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import type { CaseDetails } from "./caseSchema";

/** Epoch milliseconds; `end` is exclusive. */
export interface TimeInterval {
  start: number;
  end: number;
}

export type CaseTiming = Pick<CaseDetails, "startAt" | "durationMin">;

/** The longest case, plus the largest offset that a timestamp can have. */
const NEARBY_MARGIN_MS = 2 * millisecondsInDay;

// Records are immutable, so each timestamp is parsed once.
const intervalsByCase = new WeakMap<CaseTiming, TimeInterval>();

/** Returns the planned start and end. */
export function getCaseInterval(timing: CaseTiming): TimeInterval {
  const cachedInterval = intervalsByCase.get(timing);
  if (cachedInterval) return cachedInterval;
  const start = Date.parse(timing.startAt);
  const interval = {
    start,
    end: start + timing.durationMin * millisecondsInMinute,
  };
  intervalsByCase.set(timing, interval);
  return interval;
}

/**
 * Returns a superset of the `cases` that intersect `interval`, whose bounds may be infinite.
 * It compares ISO 8601 text, which is much faster than `getCaseInterval` on every case.
 */
export function selectNearbyCases<Timing extends CaseTiming>(
  cases: Iterable<Timing>,
  { start, end }: TimeInterval,
): Timing[] {
  const minStartAt = new Date(start - NEARBY_MARGIN_MS).toJSON() ?? "0000";
  const maxStartAt = new Date(end + NEARBY_MARGIN_MS).toJSON() ?? "9999";
  return Array.from(cases).filter(
    ({ startAt }) => startAt >= minStartAt && startAt <= maxStartAt,
  );
}

/** Unlike date-fns's `areIntervalsOverlapping`, allocates nothing. */
export function hasIntersection(
  first: TimeInterval,
  second: TimeInterval,
): boolean {
  return first.start < second.end && second.start < first.end;
}

export function compareStartAscending(
  first: CaseTiming,
  second: CaseTiming,
): number {
  return getCaseInterval(first).start - getCaseInterval(second).start;
}

export function compareStartDescending(
  first: CaseTiming,
  second: CaseTiming,
): number {
  return compareStartAscending(second, first);
}

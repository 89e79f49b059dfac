import { millisecondsInMinute } from "date-fns/constants";

import type { CaseDetails } from "./caseSchema";

/** Epoch milliseconds; `end` is exclusive. */
export interface TimeInterval {
  start: number;
  end: number;
}

export type CaseTiming = Pick<CaseDetails, "startAt" | "durationMin">;

// Records are immutable, so a scan of all cases parses only the changed ones.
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

/** Unlike date-fns's `areIntervalsOverlapping`, allocates nothing: it runs once per stored case. */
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

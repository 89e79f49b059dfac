import { millisecondsInMinute } from "date-fns/constants";

import type { Case, Milestone } from "./caseSchema";
import { findLatestMilestone } from "./timeline";

export interface CaseDuration {
  minutes: number;
  /** True when `minutes` is the planned `durationMin` and not a measurement. */
  isPlanned: boolean;
  isOutBeforeIn: boolean;
}

// Seconds are truncated so that a duration equals the difference of the displayed times.
function toEpochMinutes(timestamp: string): number {
  return Math.floor(Date.parse(timestamp) / millisecondsInMinute);
}

export function getMinutesBetween(start: string, end: string): number {
  return toEpochMinutes(end) - toEpochMinutes(start);
}

function measureRoomMinutes(milestones: readonly Milestone[]): number | null {
  let earliestIn = Infinity;
  let latestOut = -Infinity;
  for (const { type, at, deletedAt } of milestones) {
    if (deletedAt !== null) continue;
    if (type === "in_room") {
      earliestIn = Math.min(earliestIn, toEpochMinutes(at));
    } else if (type === "out_room") {
      latestOut = Math.max(latestOut, toEpochMinutes(at));
    }
  }
  const minutes = latestOut - earliestIn;
  return Number.isFinite(minutes) ? minutes : null;
}

/** Measures from the earliest `in_room` to the latest `out_room`; falls back to `durationMin`. */
export function getCaseDuration(
  { durationMin }: Pick<Case, "durationMin">,
  milestones: readonly Milestone[] = [],
): CaseDuration {
  const minutes = measureRoomMinutes(milestones);
  if (minutes !== null && minutes >= 0) {
    return { minutes, isPlanned: false, isOutBeforeIn: false };
  }
  return {
    minutes: durationMin,
    isPlanned: true,
    isOutBeforeIn: minutes !== null,
  };
}

/** Returns the running clock: from `in_room` (or the first entry) to `out_room` (or `now`). */
export function getElapsedMs(
  timeline: readonly Milestone[],
  now: Date,
): number {
  const first = timeline.find(({ type }) => type === "in_room") ?? timeline[0];
  if (!first) return 0;
  const last = findLatestMilestone(timeline, "out_room");
  const end = last ? Date.parse(last.at) : now.getTime();
  return Math.max(0, end - Date.parse(first.at));
}

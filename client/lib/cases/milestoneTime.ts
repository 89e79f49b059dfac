import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { closestTo } from "date-fns/closestTo";
import { isWithinInterval } from "date-fns/isWithinInterval";

import { combineDateAndTime } from "./calendarDays";

const WINDOW_HOURS_BEFORE_START = 12;
const WINDOW_HOURS_AFTER_START = 36;
/** A time read from the OR's wall clock can be ahead of the device's. */
const CLOCK_SKEW_TOLERANCE_HOURS = 1;

export const MILESTONE_WINDOW_MESSAGE = `Times must fall between ${WINDOW_HOURS_BEFORE_START} h before the case starts and ${WINDOW_HOURS_AFTER_START} h after.`;

/** Returns whether `at` lies from 12 h before `startAt` to 36 h after it, inclusive. */
export function isWithinMilestoneWindow(at: Date, startAt: string): boolean {
  return isWithinInterval(at, {
    start: addHours(startAt, -WINDOW_HOURS_BEFORE_START),
    end: addHours(startAt, WINDOW_HOURS_AFTER_START),
  });
}

/** Returns the instants at which the clock shows `time` on `day`: two in the repeated DST hour. */
function listOccurrences(day: Date, time: Date): Date[] {
  const first = combineDateAndTime(day, time);
  const second = addHours(first, 1);
  return second.getHours() === first.getHours() ? [first, second] : [first];
}

/**
 * Returns the occurrence of `time`'s hour and minute that is closest to `current`,
 * so 00:05 edited to 23:55 moves to the previous day. It prefers occurrences
 * inside the milestone window of `startAt`, and among those, ones not after `now`.
 */
export function resolveMilestoneTime(
  time: Date,
  { current, startAt, now }: { current: Date; startAt: string; now: Date },
): Date {
  const validTimes = [-1, 0, 1]
    .flatMap((dayOffset) => listOccurrences(addDays(current, dayOffset), time))
    .filter((occurrence) => isWithinMilestoneWindow(occurrence, startAt));
  const latestTime = addHours(now, CLOCK_SKEW_TOLERANCE_HOURS);
  const pastTimes = validTimes.filter((occurrence) => occurrence <= latestTime);
  return (
    closestTo(current, pastTimes) ??
    closestTo(current, validTimes) ??
    combineDateAndTime(current, time)
  );
}

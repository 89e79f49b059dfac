import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

/** Returns "3 days ago", or "just now" for the last minute and for a clock that runs ahead. */
export function formatAge(timestamp: string, now: Date): string {
  if (differenceInMinutes(now, timestamp) < 1) return "just now";
  return formatDistanceStrict(timestamp, now, { addSuffix: true });
}

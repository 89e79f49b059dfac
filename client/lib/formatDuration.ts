import {
  millisecondsInSecond,
  minutesInHour,
  secondsInHour,
  secondsInMinute,
} from "date-fns/constants";

/** Returns "47 min", "1 h" or "2 h 15 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Returns "0:18:42". A negative `elapsedMs` counts as zero. */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / millisecondsInSecond));
  const hours = Math.floor(seconds / secondsInHour);
  const minutes = Math.floor((seconds % secondsInHour) / secondsInMinute);
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds % secondsInMinute)}`;
}

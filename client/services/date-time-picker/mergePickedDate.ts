import { set } from "date-fns/set";

import type { DateTimePickerProps } from "../types";

/** Returns `value` with only the part that `mode` edits, the local day or the time, taken from `picked`. */
export function mergePickedDate(
  value: Date,
  picked: Date,
  mode: DateTimePickerProps["mode"],
): Date {
  if (mode === "date") {
    return set(value, {
      year: picked.getFullYear(),
      month: picked.getMonth(),
      date: picked.getDate(),
    });
  }
  return set(value, {
    hours: picked.getHours(),
    minutes: picked.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

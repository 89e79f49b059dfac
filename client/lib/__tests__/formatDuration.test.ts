import { formatDuration, formatElapsedTime } from "@/lib/formatDuration";

it.each([
  [0, "0 min"],
  [47, "47 min"],
  [60, "1 h"],
  [135, "2 h 15 min"],
  [1500, "25 h"],
])("formats %i minutes as %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  [-400, "0:00:00"],
  [1_122_999, "0:18:42"],
  [90_061_000, "25:01:01"],
])("formats %i elapsed milliseconds as %s", (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});

import {
  getPeriodStartKey,
  selectDayInPeriod,
} from "@/lib/cases/calendarPeriod";
import { setUpTimeZone } from "@test/timeZone";

setUpTimeZone("America/New_York");

it.each([
  ["month", 0, "2027-03-01"],
  ["week", 0, "2027-03-14"],
  ["week", 1, "2027-03-08"],
  ["week", 6, "2027-03-13"],
] as const)(
  "starts the %s of Sunday, March 14 with firstWeekday %i on %s",
  (unit, firstWeekday, expected) => {
    expect(getPeriodStartKey("2027-03-14", unit, firstWeekday)).toBe(expected);
  },
);

it("selects the first day of a period that does not contain today", () => {
  expect(selectDayInPeriod("2027-11-01", "week", 1, "2027-11-03")).toBe(
    "2027-11-08",
  );
});

it("selects today in the period that contains it", () => {
  expect(selectDayInPeriod("2027-02-01", "month", -1, "2027-01-31")).toBe(
    "2027-01-31",
  );
});

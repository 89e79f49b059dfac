import {
  countCasesByDay,
  findCasesAroundMonth,
  findCasesOnDay,
  parseDayKey,
  toDayKey,
} from "@/lib/cases/calendarDays";
import type { Case } from "@/lib/cases/caseSchema";
import { buildCase } from "@test/factories/cases";
import { setUpTimeZone, toTimestamp } from "@test/timeZone";

function buildCaseAt(localStart: string, durationMin = 30) {
  return buildCase({ startAt: toTimestamp(localStart), durationMin });
}

function listMarkedDays(cases: Case[]) {
  return [...countCasesByDay(cases, "2027-01-01", "2027-02-01")]
    .filter(([, caseCount]) => caseCount > 0)
    .map(([dayKey]) => dayKey);
}

describe.each([
  ["Pacific/Auckland", "2027-01-12T19:00:00.000Z", "2027-01-13"],
  ["Pacific/Honolulu", "2027-01-12T05:00:00.000Z", "2027-01-11"],
])("in %s", (timeZone, startAt, localDayKey) => {
  setUpTimeZone(timeZone);

  it("lists a case on its local day and not on its UTC day", () => {
    const cases = [buildCase({ startAt })];

    expect(findCasesOnDay(cases, localDayKey)).toEqual(cases);
    expect(findCasesOnDay(cases, "2027-01-12")).toEqual([]);
  });

  it("counts a case on its local day", () => {
    expect(listMarkedDays([buildCase({ startAt })])).toEqual([localDayKey]);
  });

  it("parses a day key as local midnight", () => {
    expect(parseDayKey("2027-01-12")).toEqual(new Date(2027, 0, 12));
    expect(toDayKey(new Date(2027, 0, 12))).toBe("2027-01-12");
  });
});

describe("in America/New_York", () => {
  setUpTimeZone("America/New_York");

  it("shows an overnight case on both days", () => {
    const cases = [buildCaseAt("2027-01-12T23:00", 180)];

    expect(findCasesOnDay(cases, "2027-01-12")).toEqual(cases);
    expect(findCasesOnDay(cases, "2027-01-13")).toEqual(cases);
    expect(listMarkedDays(cases)).toEqual(["2027-01-12", "2027-01-13"]);
  });

  it("keeps a case that ends at midnight off the next day", () => {
    const cases = [buildCaseAt("2027-01-12T23:00", 60)];

    expect(findCasesOnDay(cases, "2027-01-13")).toEqual([]);
    expect(listMarkedDays(cases)).toEqual(["2027-01-12"]);
  });

  it("ends the 23-hour day at midnight", () => {
    expect(
      findCasesOnDay([buildCaseAt("2027-03-15T00:15")], "2027-03-14"),
    ).toEqual([]);
  });

  it("includes the last hour of the 25-hour day", () => {
    expect(
      findCasesOnDay([buildCaseAt("2027-11-07T23:15")], "2027-11-07"),
    ).toHaveLength(1);
  });

  it("orders a day by start time and omits deleted cases", () => {
    const lateCase = buildCaseAt("2027-01-12T13:00");
    const earlyCase = buildCaseAt("2027-01-12T07:30");
    const deletedCase = {
      ...buildCaseAt("2027-01-12T09:00"),
      deletedAt: lateCase.startAt,
    };

    expect(
      findCasesOnDay([lateCase, deletedCase, earlyCase], "2027-01-12"),
    ).toEqual([earlyCase, lateCase]);
  });

  it("does not count cancelled cases", () => {
    expect(listMarkedDays([buildCase({ status: "cancelled" })])).toEqual([]);
  });
});

it("finds the cases of a month and its adjacent months", () => {
  const cases = ["2026-11-30", "2026-12-01", "2027-02-28", "2027-03-01"].map(
    (dayKey) => buildCaseAt(`${dayKey}T12:00`),
  );

  expect(findCasesAroundMonth(cases, "2027-01-01")).toEqual(cases.slice(1, 3));
});

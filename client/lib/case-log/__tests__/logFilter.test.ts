import { getPresetRange } from "@/lib/case-log/dateRanges";
import {
  buildLogEntriesInRange,
  filterLogEntries,
  type LogFilter,
  NO_FIELD_FILTERS,
} from "@/lib/case-log/logFilter";
import { toDayKey } from "@/lib/cases/calendarDays";
import type { Case } from "@/lib/cases/caseSchema";
import {
  buildCase,
  buildCaseRecords,
  buildCompletedCase,
} from "@test/factories/cases";
import { setUpTimeZone, toTimestamp } from "@test/timeZone";

function filterCases(cases: Case[], filter: Partial<LogFilter> = {}) {
  const entries = buildLogEntriesInRange(
    buildCaseRecords(cases),
    filter.range ?? null,
  );
  return filterLogEntries(entries, { ...NO_FIELD_FILTERS, ...filter }).map(
    ({ surgicalCase }) => surgicalCase,
  );
}

it("lists only completed, non-deleted cases, latest first", () => {
  const olderCase = buildCompletedCase({ startAt: "2027-01-05T08:00:00.000Z" });
  const newerCase = buildCompletedCase();
  const deletedCase = buildCompletedCase({ deletedAt: newerCase.startAt });

  expect(filterCases([olderCase, buildCase(), deletedCase, newerCase])).toEqual(
    [newerCase, olderCase],
  );
});

it("combines the surgeon, specialty and role filters", () => {
  const values = {
    surgeonName: "Dr. Rivera",
    specialty: "General",
    ownerRole: "Scrub",
  };
  const matchingCase = buildCompletedCase(values);
  const cases = [
    matchingCase,
    buildCompletedCase({ ...values, surgeonName: "Dr. Tanaka" }),
    buildCompletedCase({ ...values, specialty: null }),
    buildCompletedCase({ ...values, ownerRole: "Circulator" }),
  ];

  expect(filterCases(cases, values)).toEqual([matchingCase]);
});

it("matches a surgeon whatever the letter case, accents and spacing", () => {
  const cases = [buildCompletedCase({ surgeonName: "dr.  muñoz" })];

  expect(filterCases(cases, { surgeonName: "Dr. Munoz" })).toEqual(cases);
});

describe.each(["Pacific/Auckland", "Pacific/Honolulu"])("in %s", (timeZone) => {
  setUpTimeZone(timeZone);

  it("includes both local boundary days of a range", () => {
    const cases = [
      "01-13T00:00",
      "01-12T23:59",
      "01-10T00:00",
      "01-09T23:59",
    ].map((time) =>
      buildCompletedCase({ startAt: toTimestamp(`2027-${time}`) }),
    );
    const range = {
      firstDay: new Date(2027, 0, 10, 15),
      lastDay: new Date(2027, 0, 12, 9),
    };

    expect(filterCases(cases, { range })).toEqual(cases.slice(1, 3));
  });

  it.each([
    ["last30Days", "2027-01-12", "2026-12-14", "2027-01-12"],
    ["last6Months", "2027-01-12", "2026-08-01", "2027-01-31"],
    ["thisYear", "2027-01-12", "2027-01-01", "2027-12-31"],
    ["academicYear", "2027-06-30", "2026-07-01", "2027-06-30"],
    ["academicYear", "2027-07-01", "2027-07-01", "2028-06-30"],
  ] as const)("%s on %s is %s to %s", (preset, today, firstDay, lastDay) => {
    const range = getPresetRange(preset, new Date(`${today}T12:00`));

    expect(range && [range.firstDay, range.lastDay].map(toDayKey)).toEqual([
      firstDay,
      lastDay,
    ]);
  });
});

import { buildLogEntries } from "@/lib/case-log/logEntries";
import { groupByField } from "@/lib/case-log/logGroups";
import {
  countCasesByMonth,
  getLogTotals,
  getMedianDurations,
} from "@/lib/case-log/logStatistics";
import { toDayKey } from "@/lib/cases/calendarDays";
import type { Case, Milestone } from "@/lib/cases/caseSchema";
import {
  buildCaseRecords,
  buildCompletedCase,
  buildMilestone,
  buildRoomMilestones,
} from "@test/factories/cases";
import { setUpTimeZone, toTimestamp } from "@test/timeZone";

function buildEntries(cases: Case[], milestones: Milestone[] = []) {
  return buildLogEntries(buildCaseRecords(cases, milestones));
}

const shortCase = buildCompletedCase({ durationMin: 60 });
const longCase = buildCompletedCase({ durationMin: 120 });
const untimedCase = buildCompletedCase({ durationMin: 600 });
const entries = buildEntries(
  [shortCase, longCase, untimedCase],
  [
    ...buildRoomMilestones(shortCase, 50),
    ...buildRoomMilestones(longCase, 135),
    buildMilestone({ caseId: longCase.id, type: "time_out" }),
  ],
);

it("excludes planned minutes from the time total", () => {
  expect(getLogTotals(entries)).toMatchObject({
    caseCount: 3,
    timedCaseCount: 2,
    timedMinutes: 185,
  });
});

it("computes the Time Out share over the cases that have a timeline", () => {
  expect(getLogTotals(entries)).toMatchObject({
    timeOutCount: 1,
    timelineCaseCount: 2,
    timeOutPercent: 50,
  });
});

it("compares median and planned durations over the same timed cases", () => {
  expect(getMedianDurations(entries)).toEqual({
    actualMin: 93,
    plannedMin: 90,
    caseCount: 2,
  });
});

it("has no Time Out share and no medians without milestones", () => {
  const untimedEntries = buildEntries([untimedCase]);

  expect(getLogTotals(untimedEntries).timeOutPercent).toBeNull();
  expect(getMedianDurations(untimedEntries)).toBeNull();
});

it("derives an entry again when only its milestones change", () => {
  const [entry] = buildEntries([shortCase], buildRoomMilestones(shortCase, 75));

  expect(entry?.duration.minutes).toBe(75);
});

it("groups spellings of one value, largest group first", () => {
  const cases = [null, "Scrub", "scrub"].map((ownerRole) =>
    buildCompletedCase({ ownerRole }),
  );

  const groups = groupByField(buildEntries(cases), "ownerRole");

  expect(groups.map((group) => [group.label, group.entries.length])).toEqual([
    ["Scrub", 2],
    [null, 1],
  ]);
});

describe.each(["Pacific/Auckland", "Pacific/Honolulu"])("in %s", (timeZone) => {
  setUpTimeZone(timeZone);

  it("counts cases by local month, from the start of the range to today", () => {
    const cases = [
      "2026-11-30T23:30",
      "2027-01-01T00:30",
      "2027-01-31T23:30",
    ].map((time) => buildCompletedCase({ startAt: toTimestamp(time) }));

    const range = {
      firstDay: new Date(2026, 9, 1),
      lastDay: new Date(2027, 11, 31),
    };

    const counts = countCasesByMonth(
      buildEntries(cases),
      range,
      new Date(2027, 1, 10),
    );

    expect(
      counts.map((count) => [toDayKey(count.monthStart), count.caseCount]),
    ).toEqual([
      ["2026-10-01", 0],
      ["2026-11-01", 1],
      ["2026-12-01", 0],
      ["2027-01-01", 2],
      ["2027-02-01", 0],
    ]);
  });
});

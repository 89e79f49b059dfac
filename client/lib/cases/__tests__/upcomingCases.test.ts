import {
  findActiveCaseOfCard,
  findUpNextCase,
} from "@/lib/cases/upcomingCases";
import {
  buildCase,
  buildCaseRecords,
  buildCompletedCase,
  buildMilestone,
  buildRoomMilestones,
} from "@test/factories/cases";
import { setUpTimeZone } from "@test/timeZone";

setUpTimeZone("UTC");

const NOW = new Date("2027-01-12T10:00:00.000Z");
const afternoonCase = buildCase({ startAt: "2027-01-12T13:00:00.000Z" });

it("prefers the running case", () => {
  const runningCase = buildCase({ startAt: "2027-01-12T15:00:00.000Z" });
  const records = buildCaseRecords(
    [afternoonCase, runningCase],
    [buildMilestone({ caseId: runningCase.id })],
  );

  expect(findUpNextCase(records, NOW)).toBe(runningCase);
});

it("returns a delayed case before a later one", () => {
  const delayedCase = buildCase({ startAt: "2027-01-12T08:00:00.000Z" });

  expect(
    findUpNextCase(buildCaseRecords([afternoonCase, delayedCase]), NOW),
  ).toBe(delayedCase);
});

it("skips an unstarted case 2 h after its planned end", () => {
  const skippedCase = buildCase({ startAt: "2027-01-12T06:30:00.000Z" });

  expect(
    findUpNextCase(buildCaseRecords([skippedCase, afternoonCase]), NOW),
  ).toBe(afternoonCase);
});

describe("after an earlier case overran", () => {
  const overrunCase = buildCompletedCase({
    startAt: "2027-01-12T04:00:00.000Z",
  });
  const delayedCase = buildCase({ startAt: "2027-01-12T05:30:00.000Z" });

  function buildOverrunRecords(actualMin: number) {
    return buildCaseRecords(
      [overrunCase, delayedCase, afternoonCase],
      buildRoomMilestones(overrunCase, actualMin),
    );
  }

  it("returns the case that it delayed by hours", () => {
    expect(findUpNextCase(buildOverrunRecords(350), NOW)).toBe(delayedCase);
  });

  it("skips the delayed case 2 h after the earlier one ended", () => {
    expect(findUpNextCase(buildOverrunRecords(240), NOW)).toBe(afternoonCase);
  });
});

it("returns a case left running last week only when nothing is scheduled", () => {
  const staleCase = buildCase({ startAt: "2027-01-05T08:00:00.000Z" });
  const milestones = [buildMilestone({ caseId: staleCase.id })];

  expect(
    findUpNextCase(
      buildCaseRecords([staleCase, afternoonCase], milestones),
      NOW,
    ),
  ).toBe(afternoonCase);
  expect(findUpNextCase(buildCaseRecords([staleCase], milestones), NOW)).toBe(
    staleCase,
  );
});

it("ignores completed, cancelled and deleted cases", () => {
  const records = buildCaseRecords([
    buildCompletedCase(),
    buildCase({ status: "cancelled" }),
    buildCase({ deletedAt: NOW.toISOString() }),
  ]);

  expect(findUpNextCase(records, NOW)).toBeUndefined();
});

it.each([
  ["of another card", { cardId: "other-card" }],
  ["that is completed", { status: "completed" }],
  ["on another day", { startAt: "2027-01-13T08:00:00.000Z" }],
] as const)("finds no active case of a card in a case %s", (_, overrides) => {
  const cases = [buildCase({ cardId: "card", ...overrides })];

  expect(findActiveCaseOfCard(cases, "card", NOW)).toBeUndefined();
});

import {
  buildStartNowDetails,
  getRecentValues,
  suggestDuration,
  suggestMembers,
} from "@/lib/cases/caseHistory";
import { caseDetailsSchema } from "@/lib/cases/caseSchema";
import { UNASSIGNED_OR_NAME } from "@/lib/cases/operatingRoom";
import { buildCard } from "@test/factories/cards";
import {
  buildCase,
  buildCaseRecords,
  buildCompletedCase,
  buildRoomMilestones,
} from "@test/factories/cases";

const NOW = new Date("2027-01-13T10:00:00.000Z");
const LAST_WEEK = "2027-01-05T08:00:00.000Z";
const card = buildCard({ procedure: "Appendectomy", specialty: "General" });

describe("buildStartNowDetails", () => {
  it("returns a valid case when the user has no cases", () => {
    const details = buildStartNowDetails(card, [], NOW);

    expect(caseDetailsSchema.parse(details)).toMatchObject({
      cardId: card.id,
      procedure: "Appendectomy",
      specialty: "General",
      startAt: NOW.toISOString(),
      orName: UNASSIGNED_OR_NAME,
      durationMin: 60,
    });
  });

  it("copies the OR, role and duration of the last case before now", () => {
    const lastValues = { orName: "OR 5", ownerRole: "Scrub", durationMin: 45 };
    const cases = [
      buildCase({ startAt: LAST_WEEK }),
      buildCase(lastValues),
      buildCase({ startAt: "2027-02-01T08:00:00.000Z" }),
    ];

    expect(buildStartNowDetails(card, cases, NOW)).toMatchObject(lastValues);
  });

  it("prefers the last duration of the same card", () => {
    const cases = [
      buildCase({ durationMin: 240 }),
      buildCase({ cardId: card.id, startAt: LAST_WEEK, durationMin: 50 }),
    ];

    expect(buildStartNowDetails(card, cases, NOW).durationMin).toBe(50);
  });
});

describe("getRecentValues", () => {
  it("lists each OR once, latest first", () => {
    const cases = [
      buildCase({ orName: "OR 1", startAt: LAST_WEEK }),
      buildCase({ orName: "or 5", startAt: LAST_WEEK }),
      buildCase({ orName: "OR 5" }),
      buildCase({ orName: UNASSIGNED_OR_NAME }),
    ];

    expect(getRecentValues(cases, NOW).orName).toEqual(["OR 5", "OR 1"]);
  });

  it("includes an old case when there are few recent ones", () => {
    const cases = [
      buildCase({ orName: "OR 9", startAt: "2020-01-05T08:00:00.000Z" }),
    ];

    expect(getRecentValues(cases, NOW).orName).toEqual(["OR 9"]);
  });

  it("lists each member once, with their latest role", () => {
    const cases = [
      buildCase({
        members: [{ name: "Ana", role: "Scrub" }],
        startAt: LAST_WEEK,
      }),
      buildCase({ members: [{ name: "Ana", role: "Circulator" }] }),
    ];

    expect(getRecentValues(cases, NOW).members).toEqual([
      { name: "Ana", role: "Circulator" },
    ]);
  });
});

describe("suggestDuration", () => {
  function buildTimedRecords(durations: number[]) {
    const cases = durations.map(() => buildCompletedCase({ cardId: card.id }));
    const milestones = cases.flatMap((timedCase, index) =>
      buildRoomMilestones(timedCase, durations[index]),
    );
    const untimedCase = buildCompletedCase({
      cardId: card.id,
      durationMin: 600,
    });
    return buildCaseRecords([...cases, untimedCase], milestones);
  }

  it("returns the median of the card's timed cases", () => {
    expect(suggestDuration(buildTimedRecords([200, 70, 80]), card.id)).toEqual({
      durationMin: 80,
      caseCount: 3,
    });
  });

  it("returns null for another card", () => {
    expect(suggestDuration(buildTimedRecords([80]), buildCard().id)).toBeNull();
  });

  it("returns null when the median is below the minimum duration", () => {
    expect(suggestDuration(buildTimedRecords([1]), card.id)).toBeNull();
  });
});

describe("suggestMembers", () => {
  const ana = { name: "Ana Silva", role: "Circulator" };
  const sam = { name: "Sam Okafor", role: "" };

  it("appends the candidates who are not members yet", () => {
    expect(suggestMembers([ana, sam, ana], [sam])).toEqual({
      suggestions: [ana],
      targetIndex: 1,
    });
  });

  it("completes a partly typed last member", () => {
    expect(suggestMembers([ana, sam], [{ name: "sil", role: "" }])).toEqual({
      suggestions: [ana],
      targetIndex: 0,
    });
  });

  it("does not replace a typed name that matches no candidate", () => {
    expect(suggestMembers([ana], [{ name: "Lee", role: "" }]).targetIndex).toBe(
      1,
    );
  });
});

import { getNextMilestoneType, getTimeline } from "@/lib/cases/timeline";
import { buildMilestone } from "@test/factories/cases";

it("orders milestones by time, then by their order in a case", () => {
  const timeline = getTimeline([
    buildMilestone({ type: "incision", at: "2027-01-12T08:20:00.000Z" }),
    buildMilestone({ type: "time_out", at: "2027-01-12T08:20:00.000Z" }),
    buildMilestone({ type: "custom", at: "2027-01-12T08:00:00.000Z" }),
  ]);

  expect(timeline.map(({ type }) => type)).toEqual([
    "custom",
    "time_out",
    "incision",
  ]);
});

it("omits deleted milestones", () => {
  expect(
    getTimeline([buildMilestone({ deletedAt: "2027-01-12T09:00:00.000Z" })]),
  ).toEqual([]);
});

it.each([
  [[], "in_room"],
  [["custom"], "in_room"],
  [["in_room"], "time_out"],
  [["incision", "in_room"], "closure"],
  [["out_room"], null],
] as const)("after %j the next milestone is %s", (types, expected) => {
  const timeline = types.map((type) => buildMilestone({ type }));

  expect(getNextMilestoneType(timeline)).toBe(expected);
});

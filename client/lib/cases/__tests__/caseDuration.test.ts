import { getCaseDuration, getElapsedMs } from "@/lib/cases/caseDuration";
import type { MilestoneType } from "@/lib/cases/caseSchema";
import { buildMilestone } from "@test/factories/cases";
import { setUpTimeZone, toTimestamp } from "@test/timeZone";

const PLAN = { durationMin: 90 };

function buildEntry(type: MilestoneType, time: string, day = "2027-01-12") {
  return buildMilestone({ type, at: toTimestamp(`${day}T${time}`) });
}

setUpTimeZone("America/New_York");

describe("getCaseDuration", () => {
  it("subtracts in_room from out_room", () => {
    const milestones = [
      buildEntry("in_room", "08:00"),
      buildEntry("out_room", "10:15"),
    ];

    expect(getCaseDuration(PLAN, milestones)).toEqual({
      minutes: 135,
      isPlanned: false,
      isOutBeforeIn: false,
    });
  });

  it("equals the difference of the displayed times whatever the seconds", () => {
    const milestones = [
      buildEntry("in_room", "08:00:55"),
      buildEntry("out_room", "10:15:05"),
    ];

    expect(getCaseDuration(PLAN, milestones).minutes).toBe(135);
  });

  it.each(["in_room", "out_room"] as const)(
    "is planned with only %s",
    (type) => {
      expect(getCaseDuration(PLAN, [buildEntry(type, "08:00")])).toEqual({
        minutes: 90,
        isPlanned: true,
        isOutBeforeIn: false,
      });
    },
  );

  it("spans the earliest in_room and the latest out_room", () => {
    const milestones = [
      buildEntry("out_room", "10:00"),
      buildEntry("in_room", "08:00"),
      buildEntry("in_room", "08:10"),
      buildEntry("out_room", "09:00"),
    ];

    expect(getCaseDuration(PLAN, milestones).minutes).toBe(120);
  });

  it("ignores deleted milestones", () => {
    const deletedOut = {
      ...buildEntry("out_room", "09:00"),
      deletedAt: toTimestamp("2027-01-12T09:01"),
    };

    expect(
      getCaseDuration(PLAN, [buildEntry("in_room", "08:00"), deletedOut])
        .isPlanned,
    ).toBe(true);
  });

  it("flags out_room before in_room and returns the planned duration", () => {
    const milestones = [
      buildEntry("in_room", "10:00"),
      buildEntry("out_room", "09:00"),
    ];

    expect(getCaseDuration(PLAN, milestones)).toEqual({
      minutes: 90,
      isPlanned: true,
      isOutBeforeIn: true,
    });
  });

  it.each([
    ["midnight", "2027-01-12", "2027-01-13", 300],
    ["the start of DST", "2027-03-13", "2027-03-14", 240],
    ["the end of DST", "2027-11-06", "2027-11-07", 360],
  ])("measures 23:00 to 04:00 across %s", (_name, inDay, outDay, expected) => {
    const milestones = [
      buildEntry("in_room", "23:00", inDay),
      buildEntry("out_room", "04:00", outDay),
    ];

    expect(getCaseDuration(PLAN, milestones).minutes).toBe(expected);
  });
});

describe("getElapsedMs", () => {
  function getElapsedMinutesAtNoon(
    ...timeline: ReturnType<typeof buildEntry>[]
  ) {
    return getElapsedMs(timeline, new Date("2027-01-12T12:00")) / 60_000;
  }

  it("runs from in_room", () => {
    expect(
      getElapsedMinutesAtNoon(
        buildEntry("custom", "10:00"),
        buildEntry("in_room", "11:00"),
      ),
    ).toBe(60);
  });

  it("runs from the first entry when in_room is missing", () => {
    expect(getElapsedMinutesAtNoon(buildEntry("time_out", "11:30"))).toBe(30);
  });

  it("stops at out_room", () => {
    expect(
      getElapsedMinutesAtNoon(
        buildEntry("in_room", "08:00"),
        buildEntry("out_room", "08:45"),
      ),
    ).toBe(45);
  });
});

import {
  isWithinMilestoneWindow,
  resolveMilestoneTime,
} from "@/lib/cases/milestoneTime";
import { setUpTimeZone, toTimestamp } from "@test/timeZone";

setUpTimeZone("America/New_York");

describe("isWithinMilestoneWindow", () => {
  it.each([
    ["2027-01-11T19:59:59", false],
    ["2027-01-11T20:00:00", true],
    ["2027-01-13T20:00:00", true],
    ["2027-01-13T20:00:01", false],
  ])("for a start on Jan 12 at 08:00, %s is %s", (at, expected) => {
    expect(
      isWithinMilestoneWindow(new Date(at), toTimestamp("2027-01-12T08:00")),
    ).toBe(expected);
  });

  it("counts elapsed hours across the start of DST", () => {
    expect(
      isWithinMilestoneWindow(
        new Date("2027-03-14T21:00"),
        toTimestamp("2027-03-13T08:00"),
      ),
    ).toBe(true);
  });
});

describe("resolveMilestoneTime", () => {
  function resolveTime(
    time: string,
    current: string,
    { startAt = current, now = current } = {},
  ) {
    return resolveMilestoneTime(new Date(`2027-01-01T${time}`), {
      current: new Date(current),
      startAt: toTimestamp(startAt),
      now: new Date(now),
    });
  }

  it("keeps the day for a nearby time", () => {
    expect(resolveTime("10:15", "2027-01-12T08:00")).toEqual(
      new Date("2027-01-12T10:15"),
    );
  });

  it("moves back across midnight", () => {
    expect(resolveTime("23:55", "2027-01-13T00:05")).toEqual(
      new Date("2027-01-12T23:55"),
    );
  });

  it("moves forward across midnight", () => {
    expect(resolveTime("00:10", "2027-01-12T23:55")).toEqual(
      new Date("2027-01-13T00:10"),
    );
  });

  it("prefers this morning to tomorrow morning when a case is logged at night", () => {
    expect(
      resolveTime("08:00", "2027-01-12T22:00", { startAt: "2027-01-12T08:00" }),
    ).toEqual(new Date("2027-01-12T08:00"));
  });

  it("keeps the day for a time just ahead of the device's clock", () => {
    expect(
      resolveTime("21:02", "2027-01-12T21:00", { startAt: "2027-01-12T08:00" }),
    ).toEqual(new Date("2027-01-12T21:02"));
  });

  it("stays in the second occurrence of the repeated DST hour", () => {
    expect(resolveTime("01:25", "2027-11-07T01:30-05:00")).toEqual(
      new Date("2027-11-07T01:25-05:00"),
    );
  });

  it("moves a time in the skipped DST hour forward", () => {
    expect(resolveTime("02:30", "2027-03-14T04:00")).toEqual(
      new Date("2027-03-14T03:30-04:00"),
    );
  });
});

import { selectNearbyCases } from "@/lib/cases/caseInterval";
import { buildCase } from "@test/factories/cases";

const DAY = {
  start: Date.parse("2027-01-12T00:00:00Z"),
  end: Date.parse("2027-01-13T00:00:00Z"),
};

describe("selectNearbyCases", () => {
  it.each([
    ["a 24-hour case that ends in the interval", "2027-01-11T00:01:00.000Z"],
    ["that case with a negative offset", "2027-01-10T12:01:00-12:00"],
    ["a late case with a positive offset", "2027-01-13T13:59:00+14:00"],
  ])("keeps %s", (_, startAt) => {
    const cases = [buildCase({ startAt, durationMin: 1440 })];

    expect(selectNearbyCases(cases, DAY)).toEqual(cases);
  });

  it("drops a case of another week", () => {
    const cases = [buildCase({ startAt: "2027-01-05T08:00:00.000Z" })];

    expect(selectNearbyCases(cases, DAY)).toEqual([]);
  });

  it("keeps every later case when the interval has no end", () => {
    const cases = [buildCase({ startAt: "2099-01-01T08:00:00.000Z" })];

    expect(selectNearbyCases(cases, { ...DAY, end: Infinity })).toEqual(cases);
  });
});

import { getPlanSummary, hasPaidPlan } from "../plans";

const now = new Date("2027-03-04T00:00:00Z");

it.each([
  ["free", null, false],
  ["free", "2028-01-01T00:00:00Z", false],
  ["premium", "2027-03-04T00:00:01Z", true],
  ["premium", "2027-03-04T00:00:00Z", false],
  ["enterprise", null, true],
] as const)(
  "hasPaidPlan for %s until %s is %s",
  (plan, planExpiresAt, expected) => {
    expect(hasPaidPlan({ plan, planExpiresAt }, now)).toBe(expected);
  },
);

it.each([
  ["free", null, { state: "free", title: "Free plan" }],
  ["premium", "2028-01-01", { state: "active", detail: "Until 2028-01-01" }],
  ["enterprise", null, { state: "active", detail: "No end date" }],
  ["premium", "2027-01-01", { state: "expired", title: "Premium has ended" }],
] as const)("summarizes %s until %s", (plan, planExpiresAt, expected) => {
  expect(getPlanSummary({ plan, planExpiresAt }, now, String)).toMatchObject(
    expected,
  );
});

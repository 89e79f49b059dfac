import {
  buildNewCaseValues,
  type CaseFormValues,
  createCaseFormSchema,
  selectEditedFields,
  toCaseFormValues,
} from "@/lib/cases/caseForm";
import { UNASSIGNED_OR_NAME } from "@/lib/cases/operatingRoom";
import { buildCase, buildCaseDetails } from "@test/factories/cases";
import { setUpTimeZone, toTimestamp } from "@test/timeZone";

const validValues = toCaseFormValues(buildCaseDetails());

function parseForm(overrides: Partial<CaseFormValues>) {
  return createCaseFormSchema(false, () => new Date()).safeParse({
    ...validValues,
    ...overrides,
  });
}

setUpTimeZone("Pacific/Auckland");

it.each(["5", " 90 ", "1440"])("accepts the duration %p", (durationMin) => {
  expect(parseForm({ durationMin }).data?.durationMin).toBe(
    Number(durationMin),
  );
});

it.each(["", "4", "1441", "-30", "1.5", "1e2", "an hour"])(
  "rejects the duration %p",
  (durationMin) => {
    expect(parseForm({ durationMin }).error?.issues[0]).toMatchObject({
      path: ["durationMin"],
      message: "Use 5 to 1440 minutes.",
    });
  },
);

it.each([
  ["Enter the procedure.", { procedure: "  " }],
  ["Use at most 30 characters.", { orName: "x".repeat(31) }],
  ["Enter a name.", { members: [{ name: "", role: "Circulator" }] }],
  [
    "A case holds at most 30 team members.",
    { members: Array(31).fill({ name: "Ana", role: "" }) },
  ],
])("reports %p", (message, overrides) => {
  expect(parseForm(overrides).error?.issues).toMatchObject([{ message }]);
});

it.each([
  [{ dayKey: "2027-01-12" }, "2027-01-12T09:15"],
  [{ dayKey: "2027-01-20" }, "2027-01-20T08:00"],
  [{ isPastCase: true }, "2027-01-12T08:15"],
])("at 09:05 starts a new case with %j at %s", (options, expected) => {
  const { startAt } = buildNewCaseValues(options, new Date("2027-01-12T09:05"));

  expect(startAt).toBe(toTimestamp(expected));
});

it.each([
  ["scheduled", "08:00", "09:30"],
  ["cancelled", "08:00", "08:00"],
  ["scheduled", "23:00", "08:00"],
] as const)(
  "after a %s 90-minute case at %s, starts a new case on that day at %s",
  (status, time, expectedTime) => {
    const dayKey = "2027-01-20";
    const dayCases = [
      buildCase({ status, startAt: toTimestamp(`${dayKey}T${time}`) }),
    ];

    const { startAt } = buildNewCaseValues(
      { dayKey, dayCases },
      new Date("2027-01-12T09:05"),
    );

    expect(startAt).toBe(toTimestamp(`${dayKey}T${expectedTime}`));
  },
);

it("puts a new case in the OR of the case that it follows", () => {
  const dayKey = "2027-01-20";
  const startAt = toTimestamp(`${dayKey}T08:00`);
  const dayCases = [
    buildCase({ startAt, orName: "OR 5", durationMin: 180 }),
    buildCase({ startAt, orName: "OR 3", durationMin: 60 }),
  ];

  const { orName } = buildNewCaseValues(
    { dayKey, dayCases },
    new Date("2027-01-12T09:05"),
  );

  expect(orName).toBe("OR 5");
});

it("shows an unassigned OR as an empty field", () => {
  expect(
    toCaseFormValues(buildCaseDetails({ orName: UNASSIGNED_OR_NAME })).orName,
  ).toBe("");
});

it("selects only the fields that the draft edited", () => {
  const draft = {
    initialValues: validValues,
    values: { ...validValues, durationMin: "45" },
  };

  expect(
    selectEditedFields(buildCaseDetails({ durationMin: 45 }), draft),
  ).toEqual({ durationMin: 45 });
});

import { addHours } from "date-fns/addHours";

import type { Case, Milestone } from "@/lib/cases/caseSchema";
import { planReminders } from "@/lib/cases/reminders";
import { getDateFormat } from "@/lib/dateFormat";
import {
  buildCase,
  buildCaseRecords,
  buildMilestone,
} from "@test/factories/cases";
import { setUpTimeZone } from "@test/timeZone";

const NOW = new Date("2027-01-11T06:00:00.000Z");

function planFor(cases: Case[], milestones: Milestone[] = []) {
  const dateFormat = getDateFormat({
    languageTag: "en-US",
    uses24HourClock: true,
  });
  return planReminders(buildCaseRecords(cases, milestones), NOW, dateFormat);
}

setUpTimeZone("UTC");

it("fires reminderMin before the start and shows only the time and the OR", () => {
  const surgicalCase = buildCase({
    reminderMin: 30,
    surgeonName: "Dr. Rivera",
  });

  expect(planFor([surgicalCase])).toEqual([
    {
      caseId: surgicalCase.id,
      fireAt: new Date("2027-01-12T07:30:00.000Z"),
      title: "Case at 08:00",
      body: "OR 3",
    },
  ]);
});

it("names the day when it fires on an earlier one", () => {
  expect(planFor([buildCase({ reminderMin: 1440 })])[0]?.body).toBe(
    "Tue, Jan 12 · OR 3",
  );
});

it.each([
  ["has no reminder", { reminderMin: null }],
  ["is cancelled", { status: "cancelled" }],
  ["is completed", { status: "completed" }],
  ["is deleted", { deletedAt: NOW.toISOString() }],
  ["is past its start", { startAt: "2027-01-11T05:59:00.000Z" }],
] as const)("skips a case that %s", (_name, overrides) => {
  expect(planFor([buildCase({ reminderMin: 30, ...overrides })])).toEqual([]);
});

it("keeps an overdue reminder, whose alarm can still be pending", () => {
  const startAt = "2027-01-11T06:15:00.000Z";

  expect(planFor([buildCase({ reminderMin: 30, startAt })])).toMatchObject([
    { fireAt: new Date("2027-01-11T05:45:00.000Z") },
  ]);
});

it("skips a case that started early", () => {
  const surgicalCase = buildCase({ reminderMin: 30 });

  expect(
    planFor([surgicalCase], [buildMilestone({ caseId: surgicalCase.id })]),
  ).toEqual([]);
});

it("keeps the soonest 60", () => {
  const cases = Array.from({ length: 70 }, (_, index) =>
    buildCase({
      reminderMin: 15,
      startAt: addHours(NOW, index + 1).toISOString(),
    }),
  );

  const reminders = planFor([...cases].reverse());

  expect(reminders.map(({ caseId }) => caseId)).toEqual(
    cases.slice(0, 60).map(({ id }) => id),
  );
});

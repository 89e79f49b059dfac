import { buildCard } from "@test/factories/cards";
import { buildCase } from "@test/factories/cases";
import { pullRecords, pushRecords } from "@test/server/records";

import { openCard } from "./support/cards";
import {
  buildCaseDayOptions,
  editMilestoneTime,
  getRow,
  openCase,
  pickDateTime,
  recordMilestone,
} from "./support/cases";
import { clickButton, fillField, getVisibleText } from "./support/controls";
import { openTab } from "./support/devices";
import { expect, test } from "./support/fixtures";

const PROCEDURE = "Laparoscopic cholecystectomy";
const MAX_TAP_COUNT = 6;

for (const timezoneId of ["Pacific/Auckland", "Pacific/Honolulu"]) {
  test(`a new case shows on its calendar day in ${timezoneId}`, async ({
    account,
    openDevice,
  }) => {
    const page = await openDevice(account, {
      ...buildCaseDayOptions("07:00"),
      timezoneId,
    });
    await openTab(page, "Schedule");
    await expect(getVisibleText(page, "No cases scheduled")).toBeVisible();

    await clickButton(page, "New case");
    await fillField(page, "Procedure", PROCEDURE);
    await pickDateTime(page, "Date", "2027-02-01");
    await pickDateTime(page, "Start time", "08:00");
    await fillField(page, "Duration in minutes", "90");
    await fillField(page, "OR", "OR 3");
    await clickButton(page, "Save");

    await expect(
      page.getByRole("radio", { name: "Monday, February 1, 1 case" }),
    ).toBeChecked();
    await expect(getRow(page, PROCEDURE)).toContainText(/08:00.*09:30.*OR 3/);
  });
}

test("a second case in the same OR warns of the overlap and can still be saved", async ({
  account,
  openDevice,
}) => {
  await pushRecords(account, { cases: [buildCase()] });
  const page = await openDevice(account, buildCaseDayOptions("05:00"));
  await openTab(page, "Schedule");
  await clickButton(page, "New case");

  await fillField(page, "Procedure", "Appendectomy");
  await fillField(page, "OR", "OR 3");
  await pickDateTime(page, "Start time", "09:00");

  await expect(getVisibleText(page, "Overlap in OR 3")).toBeInViewport();
  await expect(getVisibleText(page, `08:00–09:30 ${PROCEDURE}`)).toBeVisible();
  await clickButton(page, "Dismiss");
  await clickButton(page, "Save");
  await expect(getRow(page, "Appendectomy")).toContainText("Overlap");
});

test("Time Out starts a scheduled case and shows the current time", async ({
  account,
  openDevice,
}) => {
  await pushRecords(account, { cases: [buildCase()] });
  const page = await openDevice(account, buildCaseDayOptions("08:00"));
  await openCase(page, PROCEDURE);
  await page.clock.setSystemTime("2027-01-12T08:19:00Z");

  await recordMilestone(page, "Time Out");

  await expect(getVisibleText(page, "In progress")).toBeVisible();
  await expect(getRow(page, "Edit Time Out at 08:19")).toBeVisible();
  await expect
    .poll(() => pullRecords(account))
    .toMatchObject({
      cases: [{ status: "in_progress" }],
      milestones: [{ type: "time_out" }],
    });
});

test("in at 08:00 and out at 10:15 is logged as 2 h 15 min", async ({
  account,
  openDevice,
}) => {
  await pushRecords(account, { cases: [buildCase()] });
  const page = await openDevice(account, buildCaseDayOptions("10:30"));
  await openCase(page, PROCEDURE);

  await recordMilestone(page, "Patient in room");
  await editMilestoneTime(page, "Patient in room", "08:00");
  await recordMilestone(page, "Patient out");
  await editMilestoneTime(page, "Patient out", "10:15");
  await clickButton(page, "Complete case");
  await getRow(page, "Case log").click();

  await expect(getRow(page, PROCEDURE)).toContainText(
    /Jan 12 · OR 3.*2 h 15 min$/,
  );
});

test(`a user's first case goes from an open card to a timed log entry in at most ${MAX_TAP_COUNT} taps`, async ({
  account,
  openDevice,
}) => {
  await pushRecords(account, { cards: [buildCard()] });
  const page = await openDevice(account, buildCaseDayOptions("07:55"));
  await openCard(page, PROCEDURE);
  const inputCounts = await page.evaluateHandle(() => {
    const counts = { tapCount: 0, textInputCount: 0 };
    addEventListener("pointerdown", () => (counts.tapCount += 1), true);
    addEventListener("input", () => (counts.textInputCount += 1), true);
    return counts;
  });

  await clickButton(page, "Start now");
  await page.clock.setSystemTime("2027-01-12T08:00:00Z");
  await recordMilestone(page, "Patient in room");
  await recordMilestone(page, "Time Out");
  await page.clock.setSystemTime("2027-01-12T08:47:00Z");
  await recordMilestone(page, "Patient out");
  await clickButton(page, "Complete case");
  await getRow(page, "Case log").click();

  await expect(getRow(page, PROCEDURE)).toContainText(/47 min$/);
  expect(await inputCounts.jsonValue()).toEqual({
    tapCount: MAX_TAP_COUNT,
    textInputCount: 0,
  });
});

test("milestones logged on two offline devices merge into one completed case", async ({
  account,
  openDevice,
}) => {
  await pushRecords(account, { cases: [buildCase()] });
  const firstDevice = await openDevice(account, buildCaseDayOptions("07:55"));
  const secondDevice = await openDevice(account, buildCaseDayOptions("07:55"));
  for (const device of [firstDevice, secondDevice]) {
    await openCase(device, PROCEDURE);
    await device.context().setOffline(true);
  }

  await firstDevice.clock.setSystemTime("2027-01-12T08:00:00Z");
  await recordMilestone(firstDevice, "Patient in room");
  await secondDevice.clock.setSystemTime("2027-01-12T09:10:00Z");
  await recordMilestone(secondDevice, "Patient out");
  await clickButton(secondDevice, "Complete case");
  await secondDevice.context().setOffline(false);
  await expect
    .poll(() => pullRecords(account))
    .toMatchObject({ cases: [{ status: "completed" }] });
  await firstDevice.context().setOffline(false);

  for (const device of [firstDevice, secondDevice]) {
    await expect(device.getByRole("timer")).toHaveText("1 h 10 min");
  }
  expect((await pullRecords(account)).cases).toMatchObject([
    { status: "completed" },
  ]);
});

test("a reminder is scheduled on save and its tap opens the case", async ({
  account,
  openDevice,
}) => {
  await pushRecords(account, { cards: [buildCard()] });
  const page = await openDevice(account, buildCaseDayOptions("06:00"));
  const readReminders = () =>
    page.evaluate(() =>
      JSON.parse(localStorage.getItem("scrubset.dev.reminders") ?? "[]"),
    );
  await openCard(page, PROCEDURE);

  await clickButton(page, "Schedule case");
  await pickDateTime(page, "Start time", "09:00");
  await fillField(page, "OR", "4");
  await page.getByRole("radio", { name: "30 min before" }).click();
  await clickButton(page, "Save");
  await expect.poll(readReminders).toMatchObject([
    {
      fireAt: "2027-01-12T08:30:00.000Z",
      title: "Case at 09:00",
      body: "OR 4",
    },
  ]);

  await clickButton(page, "Back");
  const [{ caseId }] = await readReminders();
  await page.evaluate(
    (detail) =>
      dispatchEvent(new CustomEvent("scrubset.dev.reminderTap", { detail })),
    caseId,
  );
  await expect(
    page.getByRole("heading", { name: "OR 4 · 09:00" }),
  ).toBeVisible();
});

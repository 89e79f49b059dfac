import { act, screen, waitFor } from "@testing-library/react-native";

import { signOut } from "@/stores/sessionStore";
import { syncNow } from "@/stores/syncStore";
import { renderCaseDetail, selectCaseAction } from "@test/caseScreens";
import { setUpClock } from "@test/clock";
import { buildCase } from "@test/factories/cases";
import type { FakeServices } from "@test/fakes/fakeServices";
import { findButton, pressButton, selectOption } from "@test/interactions";
import { pickDateTime } from "@test/pickDateTime";
import { renderApp } from "@test/renderApp";
import { setUpTimeZone } from "@test/timeZone";

setUpTimeZone("UTC");
setUpClock("2027-01-12T06:00");

const reminderCase = buildCase({ reminderMin: 30 });

function expectReminderTimes({ reminders }: FakeServices, ...times: string[]) {
  const expected = times.map((time) => ({
    fireAt: new Date(`2027-01-12T${time}`),
  }));
  return waitFor(() =>
    expect(reminders.scheduledReminders).toMatchObject(expected),
  );
}

function grantPermissionInSettings({ appState, reminders }: FakeServices) {
  return act(async () => {
    appState.setIsForeground(false);
    reminders.permission = "granted";
    appState.setIsForeground(true);
  });
}

async function renderWithReminder() {
  const device = await renderCaseDetail(reminderCase);
  await grantPermissionInSettings(device.services);
  await expectReminderTimes(device.services, "07:30");
  return device;
}

it("asks for permission at the first reminder and schedules it", async () => {
  const { services } = await renderCaseDetail(buildCase());
  await selectCaseAction("Edit case");
  expect(services.reminders.permission).toBe("undetermined");

  await selectOption("1 h before");
  await pressButton("Save");

  await expectReminderTimes(services, "07:00");
});

it("explains a denied permission and schedules once it is granted", async () => {
  const { services } = await renderCaseDetail(reminderCase);
  services.reminders.promptResult = "denied";

  await pressButton("Allow notifications");
  expect(await findButton("Open Settings")).toBeOnTheScreen();

  await grantPermissionInSettings(services);
  await expectReminderTimes(services, "07:30");
  expect(screen.queryByText("Notifications are off")).not.toBeOnTheScreen();
});

it("reports a failure to schedule and retries in the foreground", async () => {
  const { services } = await renderCaseDetail(reminderCase);
  const replaceAll = jest
    .spyOn(services.reminders, "replaceAll")
    .mockRejectedValue(new Error("Scheduler unavailable"));
  await pressButton("Allow notifications");
  await screen.findByText("Reminder not set");

  replaceAll.mockRestore();
  await grantPermissionInSettings(services);

  await expectReminderTimes(services, "07:30");
});

it("moves the reminder when the start is edited", async () => {
  const { services } = await renderWithReminder();
  await selectCaseAction("Edit case");

  await pressButton(/^Start time/);
  await pickDateTime("10:00");
  await pressButton("Save");

  await expectReminderTimes(services, "09:30");
});

it("moves the reminder when another device edits the case", async () => {
  const { services, api } = await renderWithReminder();

  api.feed.putRecords({
    cases: [{ ...reminderCase, reminderMin: 15, version: 2 }],
  });
  await act(syncNow);

  await expectReminderTimes(services, "07:45");
});

it("removes the reminder of a cancelled case", async () => {
  const { services } = await renderWithReminder();

  await selectCaseAction("Cancel case");

  await expectReminderTimes(services);
});

it("removes the reminder of a deleted case", async () => {
  const { services } = await renderWithReminder();

  await selectCaseAction("Delete case");
  await pressButton("Delete");

  await expectReminderTimes(services);
});

it("removes all reminders on sign-out", async () => {
  const { services } = await renderWithReminder();

  await act(() => signOut());

  await expectReminderTimes(services);
});

it("opens the case of a tapped reminder", async () => {
  const { services } = await renderApp({ cases: [reminderCase] });

  act(() => services.reminders.emitTap(reminderCase.id));

  expect(
    await screen.findByRole("heading", { name: "OR 3 · 08:00" }),
  ).toBeOnTheScreen();
});

it("explains a tapped reminder whose case no longer exists", async () => {
  const { services } = await renderApp();

  act(() => services.reminders.emitTap(reminderCase.id));

  expect(await screen.findByText("Case deleted")).toBeOnTheScreen();
});

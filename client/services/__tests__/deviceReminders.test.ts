import { addHours } from "date-fns/addHours";
import { Platform } from "react-native";

import { createDeviceReminders } from "../deviceReminders";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.requireMock("expo-notifications");
const scheduledRequests = new Map();

function buildReminder(caseId: string, hoursFromNow = 1) {
  return {
    caseId,
    fireAt: addHours(new Date(), hoursFromNow),
    title: "Case at 08:00",
    body: "OR 3",
  };
}

function buildResponse(caseId: string) {
  return { notification: { request: { content: { data: { caseId } } } } };
}

function getScheduledCaseIds() {
  return [...scheduledRequests.values()].map(
    (request) => request.content.data.caseId,
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  scheduledRequests.clear();
  notifications.getAllScheduledNotificationsAsync.mockImplementation(
    async () => [...scheduledRequests.values()],
  );
  notifications.scheduleNotificationAsync.mockImplementation(
    async (request: { identifier: string }) =>
      scheduledRequests.set(request.identifier, request),
  );
  notifications.cancelScheduledNotificationAsync.mockImplementation(
    async (identifier: string) => scheduledRequests.delete(identifier),
  );
});

describe("replaceAll", () => {
  it("cancels reminders that are no longer listed", async () => {
    const reminders = createDeviceReminders();
    await reminders.replaceAll([buildReminder("first")]);

    await reminders.replaceAll([buildReminder("second")]);

    expect(getScheduledCaseIds()).toEqual(["second"]);
  });

  it("does not reschedule an unchanged reminder", async () => {
    const reminders = createDeviceReminders();
    const reminder = buildReminder("first");

    await reminders.replaceAll([reminder]);
    await reminders.replaceAll([reminder]);

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it("replaces a reminder whose body changed", async () => {
    const reminders = createDeviceReminders();
    const reminder = buildReminder("first");
    await reminders.replaceAll([reminder]);

    await reminders.replaceAll([{ ...reminder, body: "OR 4" }]);

    expect([...scheduledRequests.values()]).toMatchObject([
      { content: { body: "OR 4" } },
    ]);
  });

  it("skips a reminder whose time has passed", async () => {
    await createDeviceReminders().replaceAll([
      buildReminder("past", -1),
      buildReminder("future"),
    ]);

    expect(getScheduledCaseIds()).toEqual(["future"]);
  });

  it("keeps a pending notification whose time has passed", async () => {
    const reminders = createDeviceReminders();
    const reminder = buildReminder("delayed");
    await reminders.replaceAll([reminder]);
    const nowSpy = jest
      .spyOn(Date, "now")
      .mockReturnValue(reminder.fireAt.getTime() + 1);

    await reminders.replaceAll([reminder]);
    nowSpy.mockRestore();

    expect(getScheduledCaseIds()).toEqual(["delayed"]);
  });

  it("applies the last of two overlapping calls", async () => {
    const reminders = createDeviceReminders();

    await Promise.all([
      reminders.replaceAll([buildReminder("first")]),
      reminders.replaceAll([]),
    ]);

    expect(getScheduledCaseIds()).toEqual([]);
  });

  it("still works after a failed call", async () => {
    const reminders = createDeviceReminders();
    notifications.scheduleNotificationAsync.mockRejectedValueOnce(
      new Error("Scheduling failed"),
    );
    await expect(
      reminders.replaceAll([buildReminder("first")]),
    ).rejects.toThrow("Scheduling failed");

    await reminders.replaceAll([buildReminder("second")]);

    expect(getScheduledCaseIds()).toEqual(["second"]);
  });
});

describe("permission", () => {
  it.each([
    [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
    [
      { status: "undetermined", granted: false, canAskAgain: true },
      "undetermined",
    ],
    [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
    [{ status: "denied", granted: true, canAskAgain: true }, "denied"],
  ])("maps %j to %s", async (response, expected) => {
    notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createDeviceReminders().getPermission()).toBe(expected);
  });

  it("creates a channel for the prompt on Android only", async () => {
    notifications.requestPermissionsAsync.mockResolvedValue({
      status: "granted",
    });

    await createDeviceReminders().requestPermission();

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === "android" ? 1 : 0,
    );
  });
});

describe("subscribeToTaps", () => {
  it("reports and clears the tap that launched the app", () => {
    notifications.getLastNotificationResponse.mockReturnValue(
      buildResponse("first"),
    );
    const listener = jest.fn();

    createDeviceReminders().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([["first"]]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it("reports a tap while the app runs", () => {
    const listener = jest.fn();
    createDeviceReminders().subscribeToTaps(listener);
    const [emitResponse] =
      notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(buildResponse("second"));

    expect(listener.mock.calls).toEqual([["second"]]);
  });
});

it("shows a reminder that fires in the foreground", async () => {
  createDeviceReminders();

  const [handler] = notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });
});

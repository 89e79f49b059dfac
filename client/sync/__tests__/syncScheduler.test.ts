import { ApiError } from "@/api/errors";
import { createDeferred } from "@test/createDeferred";

import { getRetryDelayMs } from "../backoff";
import { SyncScheduler } from "../syncScheduler";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns a scheduler whose first cycle is over and forgotten. */
async function startScheduler({ isSocketConnected = true } = {}) {
  const engine = {
    runCycle: jest.fn().mockResolvedValue(undefined),
    abortRequests: jest.fn(),
  };
  const socket = {
    connect: jest.fn(),
    disconnect: jest.fn(),
    addListener: jest.fn(),
    isConnected: () => isSocketConnected,
  };
  const scheduler = new SyncScheduler({ engine, socket });
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
  engine.runCycle.mockClear();
  return { scheduler, engine, socket };
}

it("syncs when the socket reports a change", async () => {
  const { engine, socket } = await startScheduler();

  socket.addListener.mock.calls[0][0]();
  await jest.advanceTimersByTimeAsync(0);

  expect(engine.runCycle).toHaveBeenCalledTimes(1);
});

it.each([
  { isSocketConnected: false, expectedCount: 3 },
  { isSocketConnected: true, expectedCount: 0 },
])(
  "polls $expectedCount times a minute when isSocketConnected is $isSocketConnected",
  async ({ isSocketConnected, expectedCount }) => {
    const { engine } = await startScheduler({ isSocketConnected });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(engine.runCycle).toHaveBeenCalledTimes(expectedCount);
  },
);

it("serves all requests made during a cycle with one more cycle", async () => {
  const { scheduler, engine } = await startScheduler();
  const cycle = createDeferred();
  engine.runCycle.mockReturnValueOnce(cycle.promise);
  void scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  const requests = [1, 2, 3].map(() => scheduler.requestSync());
  cycle.resolve();
  await Promise.all(requests);

  expect(engine.runCycle).toHaveBeenCalledTimes(2);
});

it("retries failed cycles until one succeeds", async () => {
  const { scheduler, engine } = await startScheduler();
  engine.runCycle
    .mockRejectedValueOnce(new Error("Offline"))
    .mockRejectedValueOnce(new Error("Offline"));

  await scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(engine.runCycle).toHaveBeenCalledTimes(3);
});

it("neither retries nor keeps the socket once the session has expired", async () => {
  const { scheduler, engine, socket } = await startScheduler();
  engine.runCycle.mockRejectedValue(
    new ApiError({ status: 401, code: "unauthorized", message: "" }),
  );

  await scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(engine.runCycle).toHaveBeenCalledTimes(1);
  expect(socket.disconnect).toHaveBeenCalled();
});

it("abandons the running request and syncs when the device reconnects", async () => {
  const { scheduler, engine } = await startScheduler();
  scheduler.setIsOnline(false);

  scheduler.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(engine.abortRequests).toHaveBeenCalledTimes(1);
  expect(engine.runCycle).toHaveBeenCalledTimes(1);
});

it("replaces the socket's connection when the device reconnects", async () => {
  const { scheduler, socket } = await startScheduler();
  scheduler.setIsOnline(false);

  scheduler.setIsOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.disconnect).toHaveBeenCalledTimes(1);
  expect(socket.connect).toHaveBeenCalledTimes(2);
});

it("pauses polling in the background and syncs on return", async () => {
  const { scheduler, engine } = await startScheduler({
    isSocketConnected: false,
  });
  scheduler.setIsForeground(false);
  await jest.advanceTimersByTimeAsync(60_000);

  scheduler.setIsForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(engine.runCycle).toHaveBeenCalledTimes(1);
});

it("leaves no timer when it stops", async () => {
  const { scheduler, engine } = await startScheduler();
  engine.runCycle.mockRejectedValue(new Error("Offline"));
  await scheduler.requestSync();

  scheduler.stop();

  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  [1, true, 0, 500],
  [1, true, 1, 1000],
  [3, true, 1, 4000],
  [5000, true, 1, 10_000],
  [5000, false, 1, 300_000],
])(
  "after %i failures, foreground %s and jitter %i, waits %i ms",
  (failureCount, isForeground, jitter, expectedMs) => {
    expect(getRetryDelayMs(failureCount, isForeground, jitter)).toBe(
      expectedMs,
    );
  },
);

import { createCheckpoint, createSubtaskCheckpoint } from "../checkpoint";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("continues without a timer within a time slice", async () => {
  const onProgress = jest.fn();

  await createCheckpoint({ onProgress })(0.5);

  expect(onProgress).not.toHaveBeenCalled();
});

it("reports progress and yields to the event loop after a time slice", async () => {
  const onProgress = jest.fn();
  const checkpoint = createCheckpoint({ onProgress });
  jest.advanceTimersByTime(50);

  const result = checkpoint(0.5);

  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(jest.getTimerCount()).toBe(1);
  jest.runAllTimers();
  await result;
});

it("rejects once its signal is aborted", async () => {
  const checkpoint = createCheckpoint({ signal: AbortSignal.abort() });

  await expect(checkpoint(0)).rejects.toThrow("aborted");
});

it("scales a subtask's fraction to its share of the task", async () => {
  const checkpoint = jest.fn();

  await createSubtaskCheckpoint(checkpoint, 1, 2)(0.5);

  expect(checkpoint).toHaveBeenCalledWith(0.75);
});

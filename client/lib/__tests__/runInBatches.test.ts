import { runInBatches } from "../runInBatches";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("repeats a batch until it returns false", () => {
  const runBatch = jest.fn(() => false).mockReturnValueOnce(true);

  runInBatches(runBatch);
  jest.runAllTimers();

  expect(runBatch).toHaveBeenCalledTimes(2);
});

it("starts no further batch once it is cancelled", () => {
  const runBatch = jest.fn(() => true);
  const cancelBatches = runInBatches(runBatch);
  jest.runOnlyPendingTimers();

  cancelBatches();
  jest.runAllTimers();

  expect(runBatch).toHaveBeenCalledTimes(1);
});

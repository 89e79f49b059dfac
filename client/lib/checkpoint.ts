const TIME_SLICE_MS = 24;

/**
 * Awaited by a long task between small units of work, with the `fraction` (0 to 1) that is done.
 * It rejects once the task is aborted.
 */
export type Checkpoint = (fraction: number) => Promise<void>;

interface CheckpointOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Returns a checkpoint that reports progress and yields to the event loop once per time slice. */
export function createCheckpoint({
  onProgress,
  signal,
}: CheckpointOptions = {}): Checkpoint {
  let sliceStartMs = performance.now();
  return async (fraction) => {
    if (!signal?.aborted && performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new Error("The task's signal was aborted.");
  };
}

/** Returns a checkpoint for the subtask at `index` of `count` equally weighted subtasks. */
export function createSubtaskCheckpoint(
  checkpoint: Checkpoint,
  index: number,
  count: number,
): Checkpoint {
  return (fraction) => checkpoint((index + fraction) / count);
}

/**
 * Calls `runBatch` in a task of its own for as long as it returns true, so that a tap can run
 * between two batches. Returns a function that cancels.
 */
export function runInBatches(runBatch: () => boolean): () => void {
  let timer = setTimeout(runNextBatch);

  function runNextBatch(): void {
    if (runBatch()) timer = setTimeout(runNextBatch);
  }

  return () => clearTimeout(timer);
}

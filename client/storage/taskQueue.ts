/** Runs asynchronous tasks one at a time, in the order of the calls to `enqueue`. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A failed task rejects only its own promise. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueue(() => Promise.resolve());
  }
}

/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A failure reaches the caller of that task and does not stop later tasks. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}

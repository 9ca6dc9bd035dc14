/** Runs tasks one at a time, in the order of their arrival. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** Settles as `task` does. A rejection does not affect later tasks. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}

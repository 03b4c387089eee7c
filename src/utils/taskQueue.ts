/** Returns a function that runs tasks one at a time, in call order. A rejection affects only its own task. */
export function createTaskQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<Value>(runTask: () => Promise<Value>): Promise<Value> {
    const task = previousTask.then(() => runTask());
    previousTask = task.catch(() => undefined);
    return task;
  };
}

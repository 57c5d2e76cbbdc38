type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A failed task does not block later ones. */
export function createMutex(): RunExclusive {
  let previousTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const currentTask = previousTask.then(task, task);
    previousTask = currentTask;
    return currentTask;
  };
}

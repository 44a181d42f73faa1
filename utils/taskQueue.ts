export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in the order of the calls. A rejection reaches only the caller of its task. */
export function createTaskQueue(): TaskQueue {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  };
}

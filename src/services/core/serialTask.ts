/**
 * Returns a function that runs `task`, never twice at once. Calls made during a run share one
 * further run, so each caller's promise settles after a run that began after its call.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  return () => {
    if (queuedRun === null) {
      queuedRun = lastRun.then(() => {
        queuedRun = null;
        return task();
      });
      lastRun = Promise.allSettled([queuedRun]);
    }
    return queuedRun;
  };
}

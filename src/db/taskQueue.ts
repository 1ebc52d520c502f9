import { Mutex } from 'es-toolkit';

/** Returns a function that runs each `task` after all earlier ones have settled. */
export function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  const mutex = new Mutex();
  return async (task) => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}

import { delay } from 'es-toolkit';

import { createSerialTask } from '../serialTask';

it('shares one further run, after the current one, among calls made during a run', async () => {
  const events: string[] = [];
  const furtherRuns: Promise<void>[] = [];
  const runTask = createSerialTask(async () => {
    events.push('start');
    if (events.length === 1) furtherRuns.push(runTask(), runTask());
    await delay(0);
    events.push('end');
  });
  await runTask();
  await Promise.all(furtherRuns);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('runs again after a run that failed', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue(undefined);
  const runTask = createSerialTask(task);
  await expect(runTask()).rejects.toThrow('failed');
  await runTask();
  expect(task).toHaveBeenCalledTimes(2);
});

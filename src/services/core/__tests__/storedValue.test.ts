import * as z from 'zod/mini';

import { createCoreServices } from '../../../../test/support/createCoreServices';
import { createStoredValue } from '../storedValue';

let services: Awaited<ReturnType<typeof createCoreServices>>;

beforeEach(async () => {
  services = await createCoreServices();
});

const increment = (count: number) => count + 1;

async function loadCounter() {
  const options = { key: 'counter', schema: z.number(), defaultValue: 10 };
  const counter = createStoredValue(services.database, options);
  await counter.load();
  return counter;
}

it('loads what an earlier instance stored', async () => {
  await (await loadCounter()).update(increment);
  expect((await loadCounter()).state.getState()).toBe(11);
});

it('uses defaultValue when the stored value is invalid', async () => {
  await services.database.transact(({ keyValues }) => keyValues.save('counter', 'eleven'));
  expect((await loadCounter()).state.getState()).toBe(10);
});

it('loses none of several concurrent updates', async () => {
  const counter = await loadCounter();
  await Promise.all([counter.update(increment), counter.update(increment)]);
  expect(counter.state.getState()).toBe(12);
});

it('keeps its state when the write fails', async () => {
  const counter = await loadCounter();
  services.sqlite.exec('PRAGMA query_only = true');
  await expect(counter.update(increment)).rejects.toThrow('readonly');
  expect(counter.state.getState()).toBe(10);
});

import { createNodeDevice } from '../../../dev/node/createNodeDevice';
import { saveRecords } from '../../../dev/seed/seeds';
import { buildHabit } from '../../../test/support/builders';
import { createAppStore } from '../createAppStore';

const water = buildHabit({ goalType: 'count', target: 8 });

async function openStore() {
  const { services, database } = await createNodeDevice();
  await services.records.execute(saveRecords({ habits: [water] }));
  await services.start();
  services.stop();
  const store = createAppStore(services);
  const getShownValue = () => store.getState().summaries[0].timeline.values.at(-1);
  return { store, database, getShownValue, checkIn: () => store.getState().checkIn(water.id) };
}

test('a tap shows before its transaction commits', async () => {
  const { checkIn, getShownValue } = await openStore();
  const commit = checkIn();
  expect(getShownValue()).toBe(1);
  await commit;
});

test('the value never steps back or overshoots during a burst of taps', async () => {
  const { store, checkIn, getShownValue } = await openStore();
  const shownValues: number[] = [];
  store.subscribe(() => shownValues.push(getShownValue()));
  await Promise.all([checkIn(), checkIn(), checkIn()]);
  expect(shownValues.filter((value, index) => value !== shownValues[index - 1])).toEqual([1, 2, 3]);
});

test('a tap whose write fails is taken back', async () => {
  const { database, checkIn, getShownValue } = await openStore();
  database.exec('PRAGMA query_only = ON');
  await checkIn();
  expect(getShownValue()).toBe(0);
});

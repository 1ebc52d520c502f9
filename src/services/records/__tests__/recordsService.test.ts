import { buildEntry, buildHabit, TODAY } from '../../../../test/support/builders';
import { createCoreServices } from '../../../../test/support/createCoreServices';
import { editEntry } from '../dayCommands';

const EARLIER = '2027-01-14T11:00:00.000Z';
const NOW = '2027-01-14T12:00:00.000Z';
const LATER = '2027-01-14T13:00:00.000Z';

const habit = buildHabit({ goalType: 'count', target: 8 });
let services: Awaited<ReturnType<typeof createCoreServices>>;
let listener: jest.Mock;
let reportError: jest.Mock;

beforeEach(async () => {
  reportError = jest.fn();
  services = await createCoreServices({ now: NOW, reportError });
  await services.records.execute((transaction) => transaction.mergePulled('habits', [habit]));
  listener = jest.fn();
  services.records.subscribe(listener);
});

const tapHabit = () => services.records.execute(editEntry(habit.id, { type: 'tap' }));

async function findStoredEntry() {
  const key = { habitId: habit.id, date: TODAY };
  const [stored] = await services.records.read(({ entries }) => entries.findMany([key]));
  return stored && { value: stored.record.value, isPending: stored.isPending };
}

function mergeEntry(method: 'mergePulled' | 'mergeImported', updatedAt: string) {
  const entry = buildEntry(habit, TODAY, { value: 5, updatedAt });
  return services.records.execute((transaction) => transaction[method]('entries', [entry]));
}

describe('execute', () => {
  it('emits one event with what it saved', async () => {
    await tapHabit();
    expect(listener.mock.calls).toMatchObject([
      [{ saved: { entries: [{ value: 1, updatedAt: NOW }] }, hasPendingRecords: true }],
    ]);
  });

  it('resolves, reports the error and calls later subscribers when one throws', async () => {
    const error = new Error('injected into a subscriber');
    listener.mockImplementation(() => {
      throw error;
    });
    const laterListener = jest.fn();
    services.records.subscribe(laterListener);

    await tapHabit();

    expect(reportError).toHaveBeenCalledWith(error);
    expect(laterListener).toHaveBeenCalledTimes(1);
  });

  it('emits the events of concurrent commands in commit order', async () => {
    await Promise.all([tapHabit(), tapHabit(), tapHabit()]);
    expect(listener.mock.calls.map(([{ saved }]) => saved.entries[0].value)).toEqual([1, 2, 3]);
  });

  it('emits nothing for a command that saves nothing', async () => {
    await services.records.execute((transaction) => transaction.saveEdits('entries', []));
    expect(listener).not.toHaveBeenCalled();
  });

  it('rolls back and emits nothing when the command fails', async () => {
    const result = services.records.execute(async (transaction) => {
      await editEntry(habit.id, { type: 'tap' })(transaction);
      throw new Error('interrupted');
    });
    await expect(result).rejects.toThrow('interrupted');
    expect(await findStoredEntry()).toBeUndefined();
    expect(listener).not.toHaveBeenCalled();
  });

  it('records a queued tap on the day on which it was made', async () => {
    const result = tapHabit();
    services.clock.setNow('2027-01-15T00:00:00.000Z');
    await result;
    expect(await findStoredEntry()).toMatchObject({ value: 1 });
  });

  it('stamps an edit later than a pulled record from a clock that is ahead', async () => {
    await mergeEntry('mergePulled', LATER);
    await tapHabit();
    expect(await services.records.read(({ entries }) => entries.listPending(10))).toMatchObject([
      { value: 6, updatedAt: '2027-01-14T13:00:00.001Z' },
    ]);
  });
});

describe('mergePulled', () => {
  it.each([
    ['keeps a newer local edit pending', EARLIER, { value: 1, isPending: true }],
    ["takes the server's copy in a tie", NOW, { value: 5, isPending: false }],
    ["takes the server's newer copy", LATER, { value: 5, isPending: false }],
  ])('%s', async (_, updatedAt, expected) => {
    await tapHabit();
    await mergeEntry('mergePulled', updatedAt);
    expect(await findStoredEntry()).toEqual(expected);
  });

  it('saves nothing when the same record is pulled again', async () => {
    await mergeEntry('mergePulled', NOW);
    expect(await mergeEntry('mergePulled', NOW)).toEqual([]);
  });

  it('reports nothing to upload', async () => {
    await mergeEntry('mergePulled', NOW);
    expect(listener.mock.calls).toMatchObject([[{ hasPendingRecords: false }]]);
  });
});

describe('mergeImported', () => {
  it.each([
    ['keeps a newer stored record', EARLIER, 1],
    ['keeps the stored record in a tie', NOW, 1],
    ['takes a newer imported record', LATER, 5],
  ])('%s', async (_, updatedAt, value) => {
    await tapHabit();
    await mergeEntry('mergeImported', updatedAt);
    expect(await findStoredEntry()).toEqual({ value, isPending: true });
  });

  it('keeps the updatedAt of the imported record', async () => {
    expect(await mergeEntry('mergeImported', EARLIER)).toMatchObject([{ updatedAt: EARLIER }]);
  });
});

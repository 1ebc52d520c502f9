import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { getRecordKey, type AnyRecord, type Habit } from '../../../../src/domain/records';
import {
  buildEntries,
  buildHabit,
  buildNote,
  buildReminder,
  TODAY,
} from '../../../../test/support/builders';
import { DAY, NOW, setUpTestServer } from '../../__tests__/testServer';
import { purgeDeletedRecords } from '../purgeDeletedRecords';

const PAGE_SIZE = 2;
const DELETED_AT = '2026-01-01T00:00:00.000Z';
const EXPIRED_AGE = 30 * DAY + 1;
/** Five entries, a note and a reminder. */
const RECORD_COUNT = 7;

const { dependencies, firestore, readDocument } = setUpTestServer();

/** Stores a habit and its records, last written `age` milliseconds ago. */
async function storeHabit(overrides: Partial<Habit>, age: number, uid: string = randomUUID()) {
  const habit = buildHabit(overrides);
  const recordsByCollection: Record<string, AnyRecord[]> = {
    habits: [habit],
    entries: buildEntries(habit, '2027-01-01', '2027-01-05'),
    notes: [buildNote(habit, TODAY, 'Felt calm')],
    reminders: [{ ...buildReminder(habit, '07:30'), deletedAt: DELETED_AT }],
  };
  const serverUpdatedAt = Timestamp.fromMillis(NOW - age);
  const batch = firestore.batch();
  for (const [name, records] of Object.entries(recordsByCollection)) {
    for (const record of records) {
      const path = `users/${uid}/${name}/${getRecordKey(record)}`;
      batch.set(firestore.doc(path), { ...record, serverUpdatedAt });
    }
  }
  await batch.commit();
  return { uid, habit, path: `users/${uid}/habits/${habit.id}` };
}

type StoredHabit = Awaited<ReturnType<typeof storeHabit>>;

function storeExpiredHabit(overrides: Partial<Habit> = {}) {
  return storeHabit({ deletedAt: DELETED_AT, ...overrides }, EXPIRED_AGE);
}

async function readState({ uid, habit, path }: StoredHabit) {
  let recordCount = 0;
  for (const name of ['entries', 'notes', 'reminders']) {
    const records = firestore.collection(`users/${uid}/${name}`).where('habitId', '==', habit.id);
    recordCount += (await records.get()).size;
  }
  return { isPurged: (await readDocument(path))?.isPurged === true, recordCount };
}

const PURGED = { isPurged: true, recordCount: 0 };
const INTACT = { isPurged: false, recordCount: RECORD_COUNT };

function runPurge() {
  return purgeDeletedRecords(dependencies, PAGE_SIZE);
}

it('strips the habit to a tombstone', async () => {
  const { habit, path } = await storeExpiredHabit();

  await runPurge();

  expect(await readDocument(path)).toEqual({
    id: habit.id,
    createdAt: habit.createdAt,
    updatedAt: habit.updatedAt,
    deletedAt: DELETED_AT,
    isPurged: true,
    serverUpdatedAt: expect.any(Timestamp),
  });
});

it('stamps the tombstone with the server time, so that devices pull it', async () => {
  const { path } = await storeExpiredHabit();
  const startedAt = Date.now();

  await runPurge();

  expect((await readDocument(path))?.serverUpdatedAt.toMillis()).toBeGreaterThanOrEqual(startedAt);
});

it('purges more habits and records than fit in a page', async () => {
  const modes = ['build', 'quit', 'build', 'quit', 'build'] as const;
  const habits = await Promise.all(modes.map((mode) => storeExpiredHabit({ mode })));

  await runPurge();

  expect(await Promise.all(habits.map(readState))).toEqual(modes.map(() => PURGED));
});

it('counts the 30 days from the upload, whatever deletedAt says', async () => {
  const stored = await storeHabit({ deletedAt: DELETED_AT }, 30 * DAY);
  await runPurge();
  expect(await readState(stored)).toEqual(INTACT);
});

it("keeps the user's live habit, with its deleted reminder", async () => {
  const { uid } = await storeExpiredHabit();
  const liveHabit = await storeHabit({}, 400 * DAY, uid);
  await runPurge();
  expect(await readState(liveHabit)).toEqual(INTACT);
});

it("keeps another user's live habit that has the same id", async () => {
  const { habit } = await storeExpiredHabit();
  const importedHabit = await storeHabit({ id: habit.id }, EXPIRED_AGE);
  await runPurge();
  expect(await readState(importedHabit)).toEqual(INTACT);
});

it('keeps a habit that is restored after the query has read it', async () => {
  const stored = await storeExpiredHabit();
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (updateFunction) => {
    await firestore.doc(stored.path).update({ deletedAt: null });
    return runTransaction(updateFunction);
  });

  await runPurge();

  expect(await readState(stored)).toEqual(INTACT);
});

it('deletes the remaining records in the run after a failure', async () => {
  const stored = await storeExpiredHabit();
  const createBatch = firestore.batch.bind(firestore);
  const batchSpy = jest.spyOn(firestore, 'batch').mockImplementation(() => {
    const batch = createBatch();
    batch.delete = () => {
      throw new Error('Firestore failed.');
    };
    return batch;
  });
  await expect(runPurge()).rejects.toThrow('Firestore failed.');
  expect(await readState(stored)).toEqual({ isPurged: true, recordCount: RECORD_COUNT });
  batchSpy.mockRestore();

  await runPurge();

  expect(await readState(stored)).toEqual(PURGED);
});

it('leaves no pending purge behind', async () => {
  await storeExpiredHabit();
  await runPurge();
  expect((await firestore.collectionGroup('pendingPurges').get()).size).toBe(0);
});

it('never rewrites a tombstone', async () => {
  const { path } = await storeExpiredHabit();
  await runPurge();
  const tombstone = await readDocument(path);

  await purgeDeletedRecords({ firestore, getNow: () => Date.now() + 60 * DAY });

  expect(await readDocument(path)).toEqual(tombstone);
});

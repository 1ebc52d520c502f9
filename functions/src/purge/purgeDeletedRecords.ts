import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { MILLISECONDS_PER_DAY } from '../../../src/domain/calendar';
import type { PurgeTombstone } from '../../../src/domain/cloudContract';
import { COLLECTION_NAMES, DELETION_RETENTION_DAYS } from '../../../src/domain/records';
import type { ServerDependencies } from '../serverDependencies';

const RETENTION_MILLISECONDS = DELETION_RETENTION_DAYS * MILLISECONDS_PER_DAY;
const DEFAULT_PAGE_SIZE = 300;
/** `users/{uid}/pendingPurges/{habitId}` exists from a habit's purge until its records are gone. */
const PENDING_PURGES = 'pendingPurges';
const CHILD_COLLECTION_NAMES = COLLECTION_NAMES.filter((name) => name !== 'habits');

/**
 * Replaces each habit deleted over `DELETION_RETENTION_DAYS` ago with a tombstone, then deletes its
 * entries, notes and reminders. The tombstone comes first because the rules refuse to restore it: no
 * habit is ever restored with part of its history. The next run continues after a failure.
 */
export async function purgeDeletedRecords(
  { firestore, getNow }: Pick<ServerDependencies, 'firestore' | 'getNow'>,
  pageSize: number = DEFAULT_PAGE_SIZE,
): Promise<void> {
  const expiredHabits = firestore
    .collectionGroup('habits')
    // A tombstone has no mode, so earlier purges are not read again.
    .where('mode', 'in', ['build', 'quit'])
    .where('deletedAt', '>', '')
    .where('serverUpdatedAt', '<', Timestamp.fromMillis(getNow() - RETENTION_MILLISECONDS))
    .orderBy('deletedAt')
    .orderBy('serverUpdatedAt');

  for await (const habits of readPages(expiredHabits, pageSize)) {
    await Promise.all(habits.map((habit) => replaceWithTombstone(firestore, habit)));
  }

  const pendingPurges = firestore.collectionGroup(PENDING_PURGES);
  for await (const page of readPages(pendingPurges, pageSize)) {
    for (const pendingPurge of page) {
      await deleteHabitRecords(firestore, pendingPurge.ref, pageSize);
    }
  }
}

async function* readPages(query: Query, pageSize: number): AsyncGenerator<QueryDocumentSnapshot[]> {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/** Returns another collection of the user who owns `document`. */
function getSiblingCollection(document: DocumentReference, name: string) {
  return document.firestore.collection(`${document.parent.parent?.path}/${name}`);
}

function replaceWithTombstone(firestore: Firestore, habit: QueryDocumentSnapshot): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const current = await transaction.get(habit.ref);
    const isUnchanged = current.updateTime?.isEqual(habit.updateTime) ?? false;
    if (!isUnchanged) return;

    const { id, createdAt, updatedAt, deletedAt } = habit.data();
    const tombstone: PurgeTombstone = { id, createdAt, updatedAt, deletedAt, isPurged: true };
    transaction.set(habit.ref, { ...tombstone, serverUpdatedAt: FieldValue.serverTimestamp() });
    transaction.set(getSiblingCollection(habit.ref, PENDING_PURGES).doc(habit.id), {});
  });
}

async function deleteHabitRecords(
  firestore: Firestore,
  pendingPurge: DocumentReference,
  pageSize: number,
): Promise<void> {
  for (const name of CHILD_COLLECTION_NAMES) {
    const records = getSiblingCollection(pendingPurge, name).where(
      'habitId',
      '==',
      pendingPurge.id,
    );
    for await (const page of readPages(records, pageSize)) {
      const batch = firestore.batch();
      page.forEach((record) => batch.delete(record.ref));
      await batch.commit();
    }
  }
  await pendingPurge.delete();
}

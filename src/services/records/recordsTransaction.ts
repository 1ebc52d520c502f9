import { getRecordRepository, type Repositories } from '../../db/repositories';
import type { DayIndex } from '../../domain/calendar';
import { appendEntry, createEntryColumns, type EntryColumns } from '../../domain/entryHistory';
import {
  type CollectionName,
  createEmptyRecordSet,
  type Entry,
  getNextUpdatedAt,
  type Habit,
  type RecordByCollection,
  type RecordSet,
  toTimestamp,
} from '../../domain/records';
import type { DayRescueDecision } from '../../domain/rescue';

/** What one transaction wrote. Removals apply before the saved records. */
export interface RecordChanges {
  saved: RecordSet;
  /** `saved.entries` by habit id, built during the writes so that a large import applies at once. */
  entryColumns: Map<string, EntryColumns>;
  /** Habits whose entries, notes and reminders were removed for good. */
  removedHabitIds: string[];
  rescueDecisions: DayRescueDecision[];
  /** Whether any saved record waits for upload. */
  hasPendingRecords: boolean;
}

type SaveRecords = <Name extends CollectionName>(
  collection: Name,
  records: readonly RecordByCollection[Name][],
) => Promise<RecordByCollection[Name][]>;

/** The only way to change records. One call takes at most one record for each key. */
export interface RecordsTransaction {
  /** For reads, sync bookkeeping and the tables that stay on the device. */
  repositories: Repositories;
  /** The time of this transaction, as a record timestamp. */
  timestamp: string;
  today: DayIndex;
  createId(): string;
  /** Saves local edits as pending, each with an `updatedAt` later than the stored one. */
  saveEdits: SaveRecords;
  /** Saves as pending the records that are newer than the stored ones, and returns them. */
  mergeImported: SaveRecords;
  /** Saves the server's records unless the stored ones are newer, and returns those saved. */
  mergePulled: SaveRecords;
  saveRescueDecision(decision: DayRescueDecision): Promise<void>;
  /** Removes a habit's entries, notes and reminders for good, and keeps its own record. */
  removeHabitContent(habitId: string): Promise<void>;
  /** Removes a habit and its content for good. */
  removeHabit(habitId: string): Promise<void>;
}

interface TransactionContext {
  repositories: Repositories;
  now: number;
  today: DayIndex;
  createId(): string;
}

export function createRecordsTransaction(context: TransactionContext): {
  transaction: RecordsTransaction;
  changes: RecordChanges;
} {
  const { repositories, now, today, createId } = context;
  const timestamp = toTimestamp(now);
  const changes: RecordChanges = {
    saved: createEmptyRecordSet(),
    entryColumns: new Map(),
    removedHabitIds: [],
    rescueDecisions: [],
    hasPendingRecords: false,
  };

  function trackEntry(entry: Entry) {
    const columns = changes.entryColumns.get(entry.habitId) ?? createEntryColumns();
    changes.entryColumns.set(entry.habitId, columns);
    appendEntry(columns, entry);
  }

  async function save<Name extends CollectionName>(
    collection: Name,
    records: RecordByCollection[Name][],
    isPending: boolean,
  ) {
    await getRecordRepository(repositories, collection).save(records, isPending);
    if (collection === 'habits') {
      for (const habit of records as Habit[]) await repositories.deletions.track(habit, timestamp);
    }
    if (collection === 'entries') (records as Entry[]).forEach(trackEntry);
    for (const record of records) changes.saved[collection].push(record);
    changes.hasPendingRecords ||= isPending && records.length > 0;
    return records;
  }

  const saveEdits: SaveRecords = async (collection, records) => {
    const storedRecords = await getRecordRepository(repositories, collection).findMany(records);
    const stampedRecords = records.map((record, index) => ({
      ...record,
      updatedAt: getNextUpdatedAt(timestamp, storedRecords[index]?.record.updatedAt),
    }));
    return save(collection, stampedRecords, true);
  };

  const mergeImported: SaveRecords = async (collection, records) => {
    const storedRecords = await getRecordRepository(repositories, collection).findMany(records);
    const winners = records.filter(
      (record, index) => record.updatedAt > (storedRecords[index]?.record.updatedAt ?? ''),
    );
    return save(collection, winners, true);
  };

  const mergePulled: SaveRecords = async (collection, records) => {
    const storedRecords = await getRecordRepository(repositories, collection).findMany(records);
    const winners = records.filter((record, index) => {
      const stored = storedRecords[index];
      if (stored === undefined || record.updatedAt > stored.record.updatedAt) return true;
      // The server's copy wins a tie. A stored copy that is not pending already is that copy.
      return record.updatedAt === stored.record.updatedAt && stored.isPending;
    });
    return save(collection, winners, false);
  };

  async function removeHabitContent(habitId: string) {
    const { entries, notes, reminders, rescueDecisions } = repositories;
    for (const repository of [entries, notes, reminders, rescueDecisions]) {
      await repository.removeByHabit(habitId);
    }
    const { saved } = changes;
    const isKept = (record: { habitId: string }) => record.habitId !== habitId;
    changes.saved = {
      habits: saved.habits.filter((habit) => habit.id !== habitId),
      entries: saved.entries.filter(isKept),
      notes: saved.notes.filter(isKept),
      reminders: saved.reminders.filter(isKept),
    };
    changes.entryColumns.delete(habitId);
    changes.removedHabitIds.push(habitId);
    // Subscribers drop everything of a removed id, so a live habit that stays is reported again.
    const keptHabit = await repositories.habits.find({ id: habitId });
    if (keptHabit?.deletedAt === null) changes.saved.habits.push(keptHabit);
  }

  const transaction: RecordsTransaction = {
    repositories,
    timestamp,
    today,
    createId,
    saveEdits,
    mergeImported,
    mergePulled,
    async saveRescueDecision(decision) {
      await repositories.rescueDecisions.save(decision);
      changes.rescueDecisions.push(decision);
    },
    removeHabitContent,
    async removeHabit(habitId) {
      await repositories.habits.removeByHabit(habitId);
      await removeHabitContent(habitId);
      await repositories.deletions.track({ id: habitId, deletedAt: null }, timestamp);
    },
  };
  return { transaction, changes };
}

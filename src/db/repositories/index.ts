import type { CollectionName, RecordByCollection } from '../../domain/records';
import type { SqlConnection } from '../sqlConnection';
import {
  type AppliedCheckInRepository,
  createAppliedCheckInRepository,
} from './appliedCheckInRepository';
import { createDeletionRepository, type DeletionRepository } from './deletionRepository';
import { createEntryRepository, type EntryRepository } from './entryRepository';
import { createHabitRepository, type HabitRepository } from './habitRepository';
import { createKeyValueRepository, type KeyValueRepository } from './keyValueRepository';
import { createNoteRepository, type NoteRepository } from './noteRepository';
import type { RecordRepository } from './recordRepository';
import { createReminderRepository, type ReminderRepository } from './reminderRepository';
import {
  createRescueDecisionRepository,
  type RescueDecisionRepository,
} from './rescueDecisionRepository';

export interface Repositories {
  habits: HabitRepository;
  entries: EntryRepository;
  notes: NoteRepository;
  reminders: ReminderRepository;
  deletions: DeletionRepository;
  rescueDecisions: RescueDecisionRepository;
  appliedCheckIns: AppliedCheckInRepository;
  keyValues: KeyValueRepository;
}

export function createRepositories(connection: SqlConnection): Repositories {
  return {
    habits: createHabitRepository(connection),
    entries: createEntryRepository(connection),
    notes: createNoteRepository(connection),
    reminders: createReminderRepository(connection),
    deletions: createDeletionRepository(connection),
    rescueDecisions: createRescueDecisionRepository(connection),
    appliedCheckIns: createAppliedCheckInRepository(connection),
    keyValues: createKeyValueRepository(connection),
  };
}

type RecordRepositories = { [Name in CollectionName]: RecordRepository<RecordByCollection[Name]> };

/** Returns the repository of `collection`, typed for code that treats all collections alike. */
export function getRecordRepository<Name extends CollectionName>(
  repositories: RecordRepositories,
  collection: Name,
): RecordRepository<RecordByCollection[Name]> {
  return repositories[collection];
}

import type { Database } from '../../db/database';
import type { Repositories } from '../../db/repositories';
import type { CalendarService } from '../calendar/calendarService';
import { createEventChannel } from '../core/observable';
import type { Clock, ReportError, Unsubscribe } from '../core/platform';
import {
  createRecordsTransaction,
  type RecordChanges,
  type RecordsTransaction,
} from './recordsTransaction';

/** A change to records, such as those in `dayCommands.ts` and `habitCommands.ts`. */
export type Command<Result = void> = (transaction: RecordsTransaction) => Promise<Result>;

export type Query<Result> = (repositories: Repositories) => Promise<Result>;

/** The single write path: screens, widgets, notification actions, import and sync all use it. */
export interface RecordsService {
  /** Runs `command` in one queued transaction, then tells the subscribers what it wrote. */
  execute<Result>(command: Command<Result>): Promise<Result>;
  read<Result>(query: Query<Result>): Promise<Result>;
  /** A `listener` that throws is reported. It fails neither the commit nor another listener. */
  subscribe(listener: (changes: RecordChanges) => void): Unsubscribe;
}

interface RecordsDependencies {
  database: Database;
  clock: Clock;
  calendar: Pick<CalendarService, 'readToday'>;
  createId(): string;
  reportError: ReportError;
}

function isEmpty({ saved, removedHabitIds, rescueDecisions }: RecordChanges): boolean {
  const lists = [...Object.values(saved), removedHabitIds, rescueDecisions];
  return lists.every((list) => list.length === 0);
}

export function createRecordsService(dependencies: RecordsDependencies): RecordsService {
  const { database, clock, calendar, createId, reportError } = dependencies;
  const changeEvents = createEventChannel<RecordChanges>();

  return {
    async execute(command) {
      // Read before queueing: a tap belongs to the day on which it was made.
      const today = calendar.readToday();
      const { result, changes } = await database.transact(async (repositories) => {
        const context = { repositories, now: clock.getNow(), today, createId };
        const { transaction, changes } = createRecordsTransaction(context);
        return { result: await command(transaction), changes };
      });
      if (!isEmpty(changes)) changeEvents.emit(changes);
      return result;
    },
    read: database.read,
    subscribe: (listener) =>
      changeEvents.subscribe((changes) => {
        try {
          listener(changes);
        } catch (error) {
          reportError(error);
        }
      }),
  };
}

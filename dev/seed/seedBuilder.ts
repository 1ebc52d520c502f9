import { type DayIndex, toLocalDate } from '../../src/domain/calendar';
import {
  createEmptyRecordSet,
  type Entry,
  type Habit,
  type RecordSet,
} from '../../src/domain/records';
import { DEFAULT_DRAFT_FIELDS, DEFAULT_STATE_FIELDS } from './habitDefaults';

/** Returns a seeded Lehmer generator of integers from 0 to 99. */
export function createPercentGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state % 100;
  };
}

export interface SeedBuilder {
  records: RecordSet;
  addHabit(fields: Partial<Habit> & Pick<Habit, 'name' | 'startDate'>): Habit;
  addEntry(habit: Habit, day: DayIndex, fields: Partial<Entry> & Pick<Entry, 'value'>): void;
  addNote(habit: Habit, day: DayIndex, text: string): void;
  addReminder(habit: Habit, time: string): void;
}

/** `idPrefix` is eight hexadecimal digits that keep one seed's ids apart from another's. */
export function createSeedBuilder(idPrefix: string, updatedAt: string): SeedBuilder {
  const records = createEmptyRecordSet();
  const createId = (group: number, index: number) =>
    `${idPrefix}-000${group}-4000-8000-${String(index).padStart(12, '0')}`;

  return {
    records,
    addHabit(fields) {
      const habit: Habit = {
        id: createId(0, records.habits.length),
        ...DEFAULT_DRAFT_FIELDS,
        ...DEFAULT_STATE_FIELDS,
        sortOrder: records.habits.length,
        createdAt: `${fields.startDate}T12:00:00.000Z`,
        updatedAt,
        ...fields,
      };
      records.habits.push(habit);
      return habit;
    },
    addEntry({ id: habitId }, day, fields) {
      const id = createId(1, records.entries.length);
      const date = toLocalDate(day);
      records.entries.push({
        id,
        habitId,
        date,
        rescued: false,
        skipped: false,
        updatedAt,
        ...fields,
      });
    },
    addNote({ id: habitId }, day, text) {
      const id = createId(2, records.notes.length);
      records.notes.push({ id, habitId, date: toLocalDate(day), text, updatedAt });
    },
    addReminder({ id: habitId }, time) {
      const id = createId(3, records.reminders.length);
      records.reminders.push({ id, habitId, time, updatedAt, deletedAt: null });
    },
  };
}

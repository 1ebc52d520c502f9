import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { DEFAULT_DRAFT_FIELDS, DEFAULT_STATE_FIELDS } from '../../dev/seed/habitDefaults';
import { toDayIndex, toLocalDate } from '../../src/domain/calendar';
import { applyEntries, EMPTY_HISTORY } from '../../src/domain/entryHistory';
import type { DayNote, Entry, Habit, HabitDraft, Reminder } from '../../src/domain/records';
import { summarizeHabit } from '../../src/domain/summary';

/** A Thursday. */
export const TODAY = '2027-01-14';
const TIMESTAMP = '2027-01-01T00:00:00.000Z';

/** A daily, once-a-day build habit that starts today. */
export function buildDraft(overrides: Partial<HabitDraft> = {}): HabitDraft {
  return { name: 'Meditate', ...DEFAULT_DRAFT_FIELDS, startDate: TODAY, ...overrides };
}

export function buildHabit(overrides: Partial<Habit> = {}): Habit {
  return {
    id: randomUUID(),
    ...buildDraft(),
    ...DEFAULT_STATE_FIELDS,
    sortOrder: 0,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** An entry whose value is the habit's target: met for a build habit, a slip for a quit habit. */
export function buildEntry(habit: Habit, date: string, overrides: Partial<Entry> = {}): Entry {
  return {
    id: randomUUID(),
    habitId: habit.id,
    date,
    value: habit.target,
    rescued: false,
    skipped: false,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function listDates(firstDate: string, lastDate: string) {
  return range(toDayIndex(firstDate), toDayIndex(lastDate) + 1).map(toLocalDate);
}

export function buildEntries(habit: Habit, firstDate: string, lastDate: string) {
  return listDates(firstDate, lastDate).map((date) => buildEntry(habit, date));
}

export function buildNote(habit: Habit, date: string, text: string): DayNote {
  return { id: randomUUID(), habitId: habit.id, date, text, updatedAt: TIMESTAMP };
}

export function buildReminder(habit: Habit, time: string): Reminder {
  return { id: randomUUID(), habitId: habit.id, time, updatedAt: TIMESTAMP, deletedAt: null };
}

export function buildSummary(habit: Habit, entries: Entry[] = [], today = TODAY) {
  return summarizeHabit(habit, applyEntries(EMPTY_HISTORY, entries), toDayIndex(today));
}

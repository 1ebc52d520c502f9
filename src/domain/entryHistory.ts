import { type DayIndex, type DayRange, toDayIndex } from './calendar';
import type { Entry } from './records';

/** What is recorded for one day. */
export type DayValue = Pick<Entry, 'value' | 'rescued' | 'skipped'>;

/** One habit's entries as immutable arrays, with one element a day from `firstDay` on. */
export interface EntryHistory {
  firstDay: DayIndex;
  values: Int32Array;
  /** Bits of `EntryFlag`. */
  flags: Uint8Array;
}

/** Entries as parallel columns, in any order. */
export interface EntryColumns {
  days: DayIndex[];
  values: number[];
  flags: number[];
}

export const EntryFlag = { Rescued: 1, Skipped: 2 } as const;

export const EMPTY_DAY_VALUE: DayValue = { value: 0, rescued: false, skipped: false };

export const EMPTY_HISTORY: EntryHistory = {
  firstDay: 0,
  values: new Int32Array(0),
  flags: new Uint8Array(0),
};

/** Returns a copy of `history` that covers exactly `range`, with zeros where it has no entry. */
export function copyHistory(history: EntryHistory, range: DayRange): EntryHistory {
  const dayCount = range.lastDay - range.firstDay + 1;
  const values = new Int32Array(dayCount);
  const flags = new Uint8Array(dayCount);
  const start = Math.max(range.firstDay - history.firstDay, 0);
  const end = Math.min(range.lastDay + 1 - history.firstDay, history.values.length);
  if (start < end) {
    const destination = history.firstDay + start - range.firstDay;
    values.set(history.values.subarray(start, end), destination);
    flags.set(history.flags.subarray(start, end), destination);
  }
  return { firstDay: range.firstDay, values, flags };
}

/** Returns `history` with the days of `columns` added or replaced. */
export function applyEntryColumns(history: EntryHistory, columns: EntryColumns): EntryHistory {
  if (columns.days.length === 0) return history;
  const isEmpty = history.values.length === 0;
  let firstDay = isEmpty ? Infinity : history.firstDay;
  let lastDay = isEmpty ? -Infinity : history.firstDay + history.values.length - 1;
  for (const day of columns.days) {
    if (day < firstDay) firstDay = day;
    if (day > lastDay) lastDay = day;
  }

  const updated = copyHistory(history, { firstDay, lastDay });
  columns.days.forEach((day, index) => {
    updated.values[day - firstDay] = columns.values[index] ?? 0;
    updated.flags[day - firstDay] = columns.flags[index] ?? 0;
  });
  return updated;
}

type DatedValue = DayValue & Pick<Entry, 'date'>;

export function toEntryFlags({ rescued, skipped }: DayValue): number {
  return (rescued ? EntryFlag.Rescued : 0) | (skipped ? EntryFlag.Skipped : 0);
}

export function createEntryColumns(): EntryColumns {
  return { days: [], values: [], flags: [] };
}

export function appendEntry({ days, values, flags }: EntryColumns, entry: DatedValue): void {
  days.push(toDayIndex(entry.date));
  values.push(entry.value);
  flags.push(toEntryFlags(entry));
}

/** Returns `history` with `entries` added or replaced. */
export function applyEntries(history: EntryHistory, entries: readonly DatedValue[]): EntryHistory {
  const columns = createEntryColumns();
  for (const entry of entries) appendEntry(columns, entry);
  return applyEntryColumns(history, columns);
}

export function isSameHistory(first: EntryHistory, second: EntryHistory): boolean {
  return (
    first.firstDay === second.firstDay &&
    first.values.length === second.values.length &&
    first.values.every(
      (value, index) =>
        value === second.values[index] && first.flags[index] === second.flags[index],
    )
  );
}

/** Returns the earliest day with a value above 0, or null. */
export function findFirstActiveDay(history: EntryHistory): DayIndex | null {
  const index = history.values.findIndex((value) => value > 0);
  return index === -1 ? null : history.firstDay + index;
}

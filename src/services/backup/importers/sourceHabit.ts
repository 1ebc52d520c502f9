import type { LocalDate } from '../../../domain/calendar';
import type { Adjustment } from '../importedFile';

/** A goal as another tracker states it. */
export type SourceGoal =
  /** Reach `dailyTarget` (null if the file has none) on `times` days out of `dayCount`. */
  | { type: 'frequency'; dailyTarget: number | null; times: number; dayCount: number }
  /** Reach, or stay within, a total of `amount` over `dayCount` days. */
  | { type: 'atLeast' | 'atMost'; amount: number; dayCount: number };

export interface SourceDay {
  /** 0 when the day is recorded as not done, null when it only carries a note. */
  amount: number | null;
  isSkipped: boolean;
  note: string;
}

/** A habit of another tracker, before it is fitted to Yeartile's records. */
export interface SourceHabit {
  /** The source's id of the habit, or else its name. The habit's own id is derived from it. */
  key: string;
  name: string;
  colour: string | null;
  unit: string | null;
  isArchived: boolean;
  startDate: LocalDate | null;
  goal: SourceGoal;
  /** Oldest first. */
  pastGoals: { endDate: LocalDate; goal: SourceGoal }[];
  reminderTimes: string[];
  days: Map<LocalDate, SourceDay>;
  hasDescription: boolean;
  /** Rows with an amount that fell on a day that already had one. */
  duplicateCount: number;
  adjustments: Adjustment[];
}

export const UNKNOWN_DAILY_GOAL: SourceGoal = {
  type: 'frequency',
  dailyTarget: null,
  times: 1,
  dayCount: 1,
};

export function createSourceHabit(
  fields: Pick<SourceHabit, 'key' | 'name'> & Partial<SourceHabit>,
): SourceHabit {
  return {
    colour: null,
    unit: null,
    isArchived: false,
    startDate: null,
    goal: UNKNOWN_DAILY_GOAL,
    pastGoals: [],
    reminderTimes: [],
    days: new Map(),
    hasDescription: false,
    duplicateCount: 0,
    adjustments: [],
    ...fields,
  };
}

function joinNotes(first: string, second: string): string {
  return first === second ? first : `${first}\n${second}`.trim();
}

/** Records `day`. Two rows of one date keep the larger amount and both notes. */
export function addSourceDay(habit: SourceHabit, date: LocalDate, day: SourceDay): void {
  const previous = habit.days.get(date);
  if (previous === undefined) {
    habit.days.set(date, day);
    return;
  }
  if (previous.amount && day.amount) habit.duplicateCount++;
  const amount = (day.amount ?? -1) > (previous.amount ?? -1) ? day.amount : previous.amount;
  habit.days.set(date, {
    amount,
    isSkipped: !amount && (previous.isSkipped || day.isSkipped),
    note: joinNotes(previous.note, day.note),
  });
}

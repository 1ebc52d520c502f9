import type { Habit, HabitDraft } from '../../src/domain/records';

/** The editable fields of a daily, once-a-day build habit. Seeds and tests start from them. */
export const DEFAULT_DRAFT_FIELDS: Omit<HabitDraft, 'name' | 'startDate'> = {
  mode: 'build',
  colour: '#0EA5E9',
  icon: null,
  unit: null,
  goalType: 'once',
  target: 1,
  scheduleType: 'daily',
  weekdays: [],
  perWeek: 3,
  rescueTarget: null,
};

/** The other fields of a habit that was never paused, archived, deleted or given another goal. */
export const DEFAULT_STATE_FIELDS: Pick<
  Habit,
  'archived' | 'pauses' | 'goalHistory' | 'deletedAt'
> = {
  archived: false,
  pauses: [],
  goalHistory: [],
  deletedAt: null,
};

import * as z from 'zod/mini';

import { MAX_DATE, MIN_DATE } from './calendar';
import { countCharacters, replaceLoneSurrogates } from './text';

export const LIMITS = {
  nameLength: 40,
  unitLength: 20,
  iconLength: 60,
  noteLength: 1000,
  entryValue: 99_999,
  perWeek: 6,
  reminderCount: 5,
  /** Items in `pauses` and in `goalHistory`. */
  listLength: 2000,
} as const;

/** How long a deleted habit can be restored, on a device and in the cloud. */
export const DELETION_RETENTION_DAYS = 30;

export const MAX_TARGETS = { once: 1, count: 999, minutes: 1440 } as const;

function createIntegerSchema(min: number, max: number) {
  const error = `expected an integer from ${min} to ${max}`;
  return z.int(error).check(z.gte(min, error), z.lte(max, error));
}

function createTextSchema(minLength: number, maxLength: number) {
  const error = `expected text of ${minLength} to ${maxLength} characters`;
  const hasValidLength = (text: string) => {
    const length = countCharacters(text);
    return length >= minLength && length <= maxLength;
  };
  return z
    .string(error)
    .check(z.trim(), z.overwrite(replaceLoneSurrogates), z.refine(hasValidLength, error));
}

function createEnumSchema<const Values extends readonly string[]>(values: Values) {
  return z.enum(values, `expected one of ${values.join(', ')}`);
}

function createListSchema<Item extends z.ZodMiniType>(item: Item, maxLength: number) {
  const error = `expected a list of at most ${maxLength} items`;
  return z.array(item, error).check(z.maxLength(maxLength, error));
}

const DATE_ERROR = `expected a date as YYYY-MM-DD from ${MIN_DATE} to ${MAX_DATE}`;

export const idSchema = z.guid('expected a UUID');
export const localDateSchema = z.iso
  .date(DATE_ERROR)
  .check(z.refine((date) => date >= MIN_DATE && date <= MAX_DATE, DATE_ERROR));
/** A UTC instant with milliseconds, so that comparing two as text compares them in time. */
export const timestampSchema = z.iso.datetime({
  precision: 3,
  error: 'expected a timestamp as YYYY-MM-DDTHH:mm:ss.sssZ',
});
const flagSchema = z.boolean('expected true or false');
const targetSchema = createIntegerSchema(1, MAX_TARGETS.minutes);

const goalShape = {
  goalType: createEnumSchema(['once', 'count', 'minutes']),
  target: targetSchema,
  scheduleType: createEnumSchema(['daily', 'weekdays', 'perWeek']),
  weekdays: createListSchema(z.literal([0, 1, 2, 3, 4, 5, 6], 'expected a weekday from 0 to 6'), 7),
  perWeek: createIntegerSchema(1, LIMITS.perWeek),
};

export type Goal = z.infer<z.ZodMiniObject<typeof goalShape>>;
export type GoalType = Goal['goalType'];

const goalChecks = [
  z.refine<Goal>((goal) => goal.target <= MAX_TARGETS[goal.goalType], {
    path: ['target'],
    error: `expected 1 for goalType once, and at most ${MAX_TARGETS.count} for goalType count`,
  }),
  z.refine<Goal>((goal) => goal.scheduleType !== 'weekdays' || goal.weekdays.length > 0, {
    path: ['weekdays'],
    error: 'expected at least one weekday for scheduleType weekdays',
  }),
];

const pastGoalSchema = z.object({ endDate: localDateSchema, ...goalShape }).check(...goalChecks);

const pauseSchema = z
  .object({ startDate: localDateSchema, endDate: z.nullable(localDateSchema) })
  .check(
    z.refine((pause) => pause.endDate === null || pause.endDate >= pause.startDate, {
      path: ['endDate'],
      error: 'expected null or a date on or after startDate',
    }),
  );

const habitDraftShape = {
  name: createTextSchema(1, LIMITS.nameLength),
  mode: createEnumSchema(['build', 'quit']),
  colour: z.string().check(z.regex(/^#[0-9a-f]{6}$/i, 'expected a colour as #RRGGBB')),
  icon: z.nullable(createTextSchema(1, LIMITS.iconLength)),
  unit: z.nullable(createTextSchema(1, LIMITS.unitLength)),
  ...goalShape,
  rescueTarget: z.nullable(targetSchema),
  startDate: localDateSchema,
};

/** The fields of a habit that the editor sets. */
export type HabitDraft = z.infer<z.ZodMiniObject<typeof habitDraftShape>>;

const habitChecks = [
  ...goalChecks,
  z.refine<HabitDraft>((habit) => (habit.rescueTarget ?? 1) <= habit.target, {
    path: ['rescueTarget'],
    error: 'expected null or an integer from 1 to target',
  }),
];

export const habitDraftSchema = z.object(habitDraftShape).check(...habitChecks);

export const habitSchema = z
  .object({
    id: idSchema,
    ...habitDraftShape,
    sortOrder: z.int('expected an integer'),
    archived: flagSchema,
    pauses: createListSchema(pauseSchema, LIMITS.listLength),
    goalHistory: createListSchema(pastGoalSchema, LIMITS.listLength),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deletedAt: z.nullable(timestampSchema),
  })
  .check(...habitChecks);

export const entrySchema = z.object({
  id: idSchema,
  habitId: idSchema,
  date: localDateSchema,
  value: createIntegerSchema(0, LIMITS.entryValue),
  rescued: flagSchema,
  skipped: flagSchema,
  updatedAt: timestampSchema,
});

export const noteSchema = z.object({
  id: idSchema,
  habitId: idSchema,
  date: localDateSchema,
  text: createTextSchema(0, LIMITS.noteLength),
  updatedAt: timestampSchema,
});

export const reminderSchema = z.object({
  id: idSchema,
  habitId: idSchema,
  time: z.iso.time({ precision: -1, error: 'expected a time as HH:mm' }),
  updatedAt: timestampSchema,
  deletedAt: z.nullable(timestampSchema),
});

export type Habit = z.infer<typeof habitSchema>;
export type HabitMode = Habit['mode'];
export type Pause = z.infer<typeof pauseSchema>;
export type PastGoal = z.infer<typeof pastGoalSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type DayNote = z.infer<typeof noteSchema>;
export type Reminder = z.infer<typeof reminderSchema>;

export interface RecordByCollection {
  habits: Habit;
  entries: Entry;
  notes: DayNote;
  reminders: Reminder;
}

export type CollectionName = keyof RecordByCollection;
export type AnyRecord = RecordByCollection[CollectionName];
export type RecordSet = { [Name in CollectionName]: RecordByCollection[Name][] };

export const COLLECTION_NAMES = ['habits', 'entries', 'notes', 'reminders'] as const;

export const RECORD_SCHEMAS: {
  [Name in CollectionName]: z.ZodMiniType<RecordByCollection[Name]>;
} = { habits: habitSchema, entries: entrySchema, notes: noteSchema, reminders: reminderSchema };

export function createEmptyRecordSet(): RecordSet {
  return { habits: [], entries: [], notes: [], reminders: [] };
}

/** Returns what identifies `record` in SQLite, sync and Merge, and is its Firestore document id. */
export function getRecordKey(record: AnyRecord): string {
  return 'date' in record ? `${record.habitId}_${record.date}` : record.id;
}

export function toTimestamp(instant: number): string {
  return new Date(instant).toISOString();
}

/** Returns the `updatedAt` of a local edit. It exceeds the replaced one even if `now` is wrong. */
export function getNextUpdatedAt(now: string, previousUpdatedAt = ''): string {
  return previousUpdatedAt < now ? now : toTimestamp(Date.parse(previousUpdatedAt) + 1);
}

/** Returns the `sortOrder` that puts a new habit after all of `habits`. */
export function getNextSortOrder(habits: readonly Habit[]): number {
  return habits.reduce((next, { sortOrder }) => Math.max(next, sortOrder + 1), 0);
}

/** Orders habits as lists show them. The id breaks ties, so that every device agrees. */
export function compareHabits(first: Habit, second: Habit): number {
  return first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1);
}

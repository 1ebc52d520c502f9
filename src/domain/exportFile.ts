import { colord } from 'colord';
import { isPlainObject, uniq } from 'es-toolkit';
import * as z from 'zod/mini';

import { MAX_DATE, toLocalDate } from './calendar';
import { toWallTime } from './localTime';
import {
  type CollectionName,
  entrySchema,
  habitSchema,
  noteSchema,
  type RecordByCollection,
  reminderSchema,
  timestampSchema,
} from './records';
import { normalizeTimestamp } from './timestamps';

export const EXPORT_FORMAT_VERSION = 1;

/** What `perWeek` holds while the schedule does not use it. */
export const UNUSED_PER_WEEK = 3;

const HEX_COLOUR_PATTERN = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i;

const MAX_UPDATED_AT = `${MAX_DATE}T00:00:00.000Z`;

type Fields = Record<string, unknown>;

/** Returns `schema` preceded by `normalize`, which fills defaults and rewrites other spellings. */
function withNormalization<Output>(
  schema: z.ZodMiniType<Output>,
  normalize: (fields: Fields) => Fields,
): z.ZodMiniType<Output> {
  return z.pipe(
    z.transform((value: unknown) => normalizeObject(value, normalize)),
    schema,
  );
}

function normalizeObject(value: unknown, normalize: (fields: Fields) => Fields): unknown {
  return isPlainObject(value) ? normalize(value) : value;
}

function normalizeList(list: unknown, normalize: (fields: Fields) => Fields): unknown {
  return Array.isArray(list) ? list.map((item) => normalizeObject(item, normalize)) : (list ?? []);
}

/** Caps `updatedAt`: an edit must exceed it, and no timestamp is later than the year 9999. */
function normalizeUpdatedAt(value: unknown): unknown {
  const updatedAt = normalizeTimestamp(value);
  const exceedsMaximum = typeof updatedAt === 'string' && updatedAt > MAX_UPDATED_AT;
  return exceedsMaximum && timestampSchema.safeParse(updatedAt).success
    ? MAX_UPDATED_AT
    : updatedAt;
}

/** A field that the goal or schedule type does not use may hold anything. */
function normalizeGoal(goal: Fields): Fields {
  const { goalType, scheduleType, target, perWeek } = goal;
  const weekdays = Array.isArray(goal.weekdays) ? uniq(goal.weekdays) : goal.weekdays;
  const hasValidWeekdays = habitSchema.shape.weekdays.safeParse(weekdays).success;
  const hasValidPerWeek = habitSchema.shape.perWeek.safeParse(perWeek).success;
  return {
    ...goal,
    target: goalType === 'once' ? target || 1 : target,
    weekdays: scheduleType === 'weekdays' || hasValidWeekdays ? weekdays : [],
    perWeek: scheduleType === 'perWeek' || hasValidPerWeek ? perWeek : UNUSED_PER_WEEK,
  };
}

function normalizeColour(colour: unknown): unknown {
  if (habitSchema.shape.colour.safeParse(colour).success) return colour;
  const digits = typeof colour === 'string' ? HEX_COLOUR_PATTERN.exec(colour)?.[1] : undefined;
  return digits === undefined ? colour : colord(`#${digits}`).toHex();
}

/** A `rescueTarget` of 0 means none. Raising it to 1 would turn rescue on for a once-a-day habit. */
function normalizeRescueTarget({ rescueTarget, target }: Fields): unknown {
  if (!rescueTarget) return null;
  return typeof rescueTarget === 'number' && typeof target === 'number'
    ? Math.min(rescueTarget, target)
    : rescueTarget;
}

function normalizeHabit(habit: Fields, timeZone: string): Fields {
  const goal = normalizeGoal(habit);
  const createdAt = normalizeTimestamp(habit.createdAt);
  // An invalid createdAt is reported under its own name, not as a missing startDate.
  const createdInstant = Date.parse(timestampSchema.safeParse(createdAt).data ?? '2000-01-01');
  return {
    ...goal,
    colour: normalizeColour(habit.colour),
    icon: habit.icon || null,
    unit: habit.unit || null,
    rescueTarget: normalizeRescueTarget(goal),
    startDate: habit.startDate ?? toLocalDate(toWallTime(createdInstant, timeZone).day),
    archived: habit.archived ?? false,
    pauses: normalizeList(habit.pauses, (pause) => ({ endDate: null, ...pause })),
    goalHistory: normalizeList(habit.goalHistory, normalizeGoal),
    createdAt,
    updatedAt: normalizeUpdatedAt(habit.updatedAt),
    deletedAt: normalizeTimestamp(habit.deletedAt ?? null),
  };
}

const listSchema = z.array(z.unknown(), 'expected a list');

/** The header and lists of an export file. Its records are checked one by one. */
export const exportFileSchema = z.object({
  exportedAt: z.pipe(z.transform(normalizeTimestamp), timestampSchema),
  /** Present when the export was too large for one file. */
  part: z.optional(z.object({ number: z.int(), count: z.int() })),
  habits: listSchema,
  entries: listSchema,
  notes: listSchema,
  reminders: listSchema,
});

export type FilePart = NonNullable<z.infer<typeof exportFileSchema>['part']>;

interface FileContext {
  exportedAt: string;
  /** The zone in which `createdAt` becomes the default `startDate`. */
  timeZone: string;
}

/** Returns the schemas that turn the records of an export file into stored records. */
export function createFileRecordSchemas({ exportedAt, timeZone }: FileContext): {
  [Name in CollectionName]: z.ZodMiniType<RecordByCollection[Name]>;
} {
  return {
    habits: withNormalization(habitSchema, (habit) => normalizeHabit(habit, timeZone)),
    entries: withNormalization(entrySchema, (entry) => ({
      ...entry,
      rescued: entry.rescued ?? false,
      skipped: entry.skipped ?? false,
      updatedAt: normalizeUpdatedAt(entry.updatedAt),
    })),
    notes: withNormalization(noteSchema, (note) => ({
      ...note,
      updatedAt: normalizeUpdatedAt(note.updatedAt),
    })),
    reminders: withNormalization(reminderSchema, (reminder) => ({
      ...reminder,
      updatedAt: normalizeUpdatedAt(reminder.updatedAt ?? exportedAt),
      deletedAt: normalizeTimestamp(reminder.deletedAt ?? null),
    })),
  };
}

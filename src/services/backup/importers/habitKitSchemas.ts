import * as z from 'zod/mini';

import { timestampSchema } from '../../../domain/records';
import { replaceLoneSurrogates } from '../../../domain/text';
import { normalizeTimestamp } from '../../../domain/timestamps';

const MINUTES_PER_DAY = 1440;
const INSTANT_ERROR = 'expected a datetime from 1901 to 2198';

const stringSchema = z.string('expected text').check(z.trim(), z.overwrite(replaceLoneSurrogates));
const idSchema = z.pipe(z.union([stringSchema, z.number()], 'expected an id'), z.transform(String));
const textSchema = z.nullish(stringSchema);
const flagSchema = z.nullish(z.boolean('expected true or false'));
const listSchema = z.array(z.unknown(), 'expected a list');

function createNumberSchema(min: number, max: number) {
  const error = `expected a number from ${min} to ${max}`;
  return z.number(error).check(z.gte(min, error), z.lte(max, error));
}

const amountSchema = z.nullish(createNumberSchema(0, Number.MAX_SAFE_INTEGER));

/** HabitKit's datetimes are in UTC, also when they carry no offset. */
function normalizeUtcTimestamp(value: unknown): unknown {
  const hasNoOffset = typeof value === 'string' && /[T ][\d:.]+$/.test(value);
  return normalizeTimestamp(hasNoOffset ? `${value}Z` : value);
}

/** Gives epoch milliseconds. Its range leaves room for any offset within the dates of a record. */
const instantSchema = z.pipe(
  z.pipe(
    z.transform(normalizeUtcTimestamp),
    timestampSchema.check(z.refine((text) => text >= '1901' && text < '2199', INSTANT_ERROR)),
  ),
  z.transform(Date.parse),
);

export const habitKitFileSchema = z.object({
  habits: listSchema,
  completions: listSchema,
  intervals: z.nullish(listSchema),
  reminders: z.nullish(listSchema),
});

export const habitKitHabitSchema = z.object({
  id: idSchema,
  name: stringSchema.check(z.minLength(1, 'expected text')),
  description: textSchema,
  color: textSchema,
  unit: textSchema,
  archived: flagSchema,
  isInverse: flagSchema,
  orderIndex: z.nullish(z.number('expected a number')),
  createdAt: z.nullish(instantSchema),
  inverseStartDate: z.nullish(instantSchema),
});

export const completionSchema = z.object({
  habitId: idSchema,
  date: instantSchema,
  timezoneOffsetInMinutes: createNumberSchema(-MINUTES_PER_DAY, MINUTES_PER_DAY),
  amountOfCompletions: amountSchema,
  note: textSchema,
});

export const intervalSchema = z.object({
  habitId: idSchema,
  startDate: z.nullish(instantSchema),
  endDate: z.nullish(instantSchema),
  type: z.enum(['none', 'day', 'week', 'month'], 'expected one of none, day, week, month'),
  requiredNumberOfCompletions: amountSchema,
  requiredNumberOfCompletionsPerDay: amountSchema,
});

export const habitKitReminderSchema = z.object({
  habitId: idSchema,
  hour: createNumberSchema(0, 23).check(z.multipleOf(1, 'expected an integer')),
  minute: createNumberSchema(0, 59).check(z.multipleOf(1, 'expected an integer')),
});

export type HabitKitHabit = z.infer<typeof habitKitHabitSchema>;
export type Completion = z.infer<typeof completionSchema>;
export type Interval = z.infer<typeof intervalSchema>;
export type HabitKitReminder = z.infer<typeof habitKitReminderSchema>;

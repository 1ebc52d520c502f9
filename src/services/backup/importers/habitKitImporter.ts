import { minBy, sortBy, sumBy, uniqBy } from 'es-toolkit';

import {
  DAYS_PER_WEEK,
  type LocalDate,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_HOUR,
  toDayIndex,
  toLocalDate,
} from '../../../domain/calendar';
import { toTimeText, toWallTime } from '../../../domain/localTime';
import { toTimestamp } from '../../../domain/records';
import { visitInChunks } from '../chunkedLoop';
import { checkRecordCount } from '../fileLimits';
import { type ImportContext, type ImportedFile, listCountedAdjustments } from '../importedFile';
import { convertHabits } from './convertHabits';
import { countOrphans } from './countOrphans';
import {
  type Completion,
  completionSchema,
  habitKitFileSchema,
  type HabitKitHabit,
  habitKitHabitSchema,
  type HabitKitReminder,
  habitKitReminderSchema,
  type Interval,
  intervalSchema,
} from './habitKitSchemas';
import { parseFields, parseList } from './jsonRecords';
import {
  addSourceDay,
  createSourceHabit,
  type SourceGoal,
  type SourceHabit,
  UNKNOWN_DAILY_GOAL,
} from './sourceHabit';

const PERIOD_DAY_COUNTS = { none: 1, day: 1, week: DAYS_PER_WEEK, month: 30 };
const NO_SLIP_GOAL: SourceGoal = { type: 'atMost', amount: 0, dayCount: 1 };

interface HabitRecords {
  completions: Completion[];
  intervals: Interval[];
  reminders: HabitKitReminder[];
}

function toOffsetDate(instant: number, offsetMinutes: number): LocalDate {
  return toTimestamp(instant + offsetMinutes * MILLISECONDS_PER_MINUTE).slice(0, 10);
}

/** Only completions carry an offset, so other datetimes borrow that of the nearest one. */
function toDateNear(instant: number, completions: Completion[], timeZone: string): LocalDate {
  const nearest = minBy(completions, (completion) => Math.abs(completion.date - instant));
  return nearest === undefined
    ? toLocalDate(toWallTime(instant, timeZone).day)
    : toOffsetDate(instant, nearest.timezoneOffsetInMinutes);
}

function toGoal(interval: Interval): SourceGoal {
  const periodTarget = interval.requiredNumberOfCompletions || null;
  return {
    type: 'frequency',
    dailyTarget:
      interval.requiredNumberOfCompletionsPerDay || (interval.type === 'day' ? periodTarget : null),
    times: periodTarget ?? 1,
    dayCount: PERIOD_DAY_COUNTS[interval.type],
  };
}

function readGoals(
  intervals: Interval[],
  toDate: (instant: number) => LocalDate,
): Pick<SourceHabit, 'goal' | 'pastGoals'> {
  const sorted = sortBy(intervals, [({ endDate }) => endDate ?? Infinity, 'startDate']);
  const pastGoals = sorted.flatMap((interval, index) => {
    const next = sorted[index + 1];
    if (next === undefined || !interval.endDate) return [];
    // On the day of a change, the new goal applies.
    const nextStartDay = next.startDate ? toDayIndex(toDate(next.startDate)) : Infinity;
    const endDay = Math.min(toDayIndex(toDate(interval.endDate)), nextStartDay - 1);
    return [{ endDate: toLocalDate(endDay), goal: toGoal(interval) }];
  });
  const current = sorted.at(-1);
  return { goal: current === undefined ? UNKNOWN_DAILY_GOAL : toGoal(current), pastGoals };
}

async function readHabit(
  habit: HabitKitHabit,
  { completions, intervals, reminders }: HabitRecords,
  toDate: (instant: number) => LocalDate,
  context: ImportContext,
): Promise<SourceHabit> {
  const startInstant = (habit.isInverse && habit.inverseStartDate) || habit.createdAt;
  const sourceHabit = createSourceHabit({
    key: habit.id,
    name: habit.name,
    colour: habit.color ?? null,
    unit: habit.unit || null,
    isArchived: habit.archived ?? false,
    startDate: startInstant ? toDate(startInstant) : null,
    ...(habit.isInverse ? { goal: NO_SLIP_GOAL } : readGoals(intervals, toDate)),
    reminderTimes: reminders.map(({ hour, minute }) =>
      toTimeText(hour * MINUTES_PER_HOUR + minute),
    ),
    hasDescription: Boolean(habit.description),
  });
  await visitInChunks(completions, context.yieldToUi, (completion) => {
    addSourceDay(sourceHabit, toOffsetDate(completion.date, completion.timezoneOffsetInMinutes), {
      // The oldest files have no amounts: each completion is one.
      amount: completion.amountOfCompletions ?? 1,
      isSkipped: false,
      note: completion.note ?? '',
    });
  });
  return sourceHabit;
}

async function parseHabitKitFile(json: unknown, context: ImportContext) {
  const file = parseFields(habitKitFileSchema, json);
  const { habits, completions } = file;
  const intervals = file.intervals ?? [];
  const reminders = file.reminders ?? [];
  const recordCount = sumBy([habits, completions, intervals, reminders], (list) => list.length);
  checkRecordCount(recordCount, context.limits);
  return {
    habits: await parseList(habitKitHabitSchema, { list: 'habits', items: habits }, context),
    completions: await parseList(
      completionSchema,
      { list: 'completions', items: completions },
      context,
    ),
    intervals: await parseList(intervalSchema, { list: 'intervals', items: intervals }, context),
    reminders: await parseList(
      habitKitReminderSchema,
      { list: 'reminders', items: reminders },
      context,
    ),
  };
}

/** Reads HabitKit's JSON export. */
export async function importHabitKit(json: unknown, context: ImportContext): Promise<ImportedFile> {
  const file = await parseHabitKitFile(json, context);
  const habits = sortBy(
    uniqBy(file.habits, (habit) => habit.id),
    [(habit) => habit.orderIndex ?? 0],
  );
  const groups = new Map<string, HabitRecords & { habit: HabitKitHabit }>(
    habits.map((habit) => [habit.id, { habit, completions: [], intervals: [], reminders: [] }]),
  );
  const { completions, intervals, reminders } = file;
  for (const item of completions) groups.get(item.habitId)?.completions.push(item);
  for (const item of intervals) groups.get(item.habitId)?.intervals.push(item);
  for (const item of reminders) groups.get(item.habitId)?.reminders.push(item);

  const sourceHabits: SourceHabit[] = [];
  for (const group of groups.values()) {
    const offsetSources = group.completions.length > 0 ? group.completions : completions.slice(-1);
    const toDate = (instant: number) => toDateNear(instant, offsetSources, context.timeZone);
    sourceHabits.push(await readHabit(group.habit, group, toDate, context));
    await context.yieldToUi();
  }
  return {
    ...(await convertHabits('habitKit', sourceHabits, context)),
    adjustments: listCountedAdjustments({
      orphansOmitted: countOrphans([completions, intervals, reminders], groups),
      duplicatesReplaced: file.habits.length - habits.length,
    }),
  };
}

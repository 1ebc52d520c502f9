import { uniq, uniqBy } from 'es-toolkit';

import { type LocalDate, toLocalDate } from '../../../domain/calendar';
import { deriveId } from '../../../domain/derivedIds';
import { isPerWeek } from '../../../domain/goals';
import {
  createEmptyRecordSet,
  type Habit,
  LIMITS,
  type Reminder,
  toTimestamp,
} from '../../../domain/records';
import { countCharacters, truncateText } from '../../../domain/text';
import { visitInChunks } from '../chunkedLoop';
import {
  type Adjustment,
  type ImportContext,
  type ImportedFile,
  type ImportSource,
  listCountedAdjustments,
} from '../importedFile';
import { getSourceTimestamp } from '../sourceTimestamps';
import { resolveColour } from './colours';
import { convertDays } from './convertDays';
import { convertGoal, getMeasure, type Measure } from './convertGoal';
import type { SourceHabit } from './sourceHabit';

async function findLastDate(habits: SourceHabit[], context: ImportContext): Promise<LocalDate> {
  let lastDate = toLocalDate(0);
  await visitInChunks(habits, context.yieldToUi, ({ days }) => {
    for (const date of days.keys()) if (date > lastDate) lastDate = date;
  });
  return lastDate;
}

function getStartDate(habit: SourceHabit, today: LocalDate): LocalDate {
  if (habit.startDate !== null) return habit.startDate;
  let startDate = today;
  for (const [date, { amount }] of habit.days) {
    if (amount !== null && date < startDate) startDate = date;
  }
  return startDate;
}

function getUnit({ unit }: SourceHabit, { factor, isMinutes }: Measure): string | null {
  if (isMinutes) return null;
  return factor === 1 ? unit : `×${factor} ${unit ?? ''}`;
}

type HabitIdentity = Pick<Habit, 'id' | 'sortOrder' | 'updatedAt'>;

function convertHabit(
  source: SourceHabit,
  { identity, measure }: { identity: HabitIdentity; measure: Measure },
  context: ImportContext,
): { habit: Habit; adjustments: Adjustment[] } {
  const name = source.name.normalize('NFC').replace(/\p{Cc}+/gu, ' ');
  const unit = getUnit(source, measure);
  const startDate = getStartDate(source, toLocalDate(context.today));
  const current = convertGoal(source.goal, source, measure);
  const pastGoals = source.pastGoals
    .slice(-LIMITS.listLength)
    .map(({ endDate, goal }) => ({ endDate, ...convertGoal(goal, source, measure) }));

  const adjustments = uniqBy(
    [current, ...pastGoals].flatMap((converted) => converted.adjustments),
    (adjustment) => JSON.stringify(adjustment),
  );
  if (pastGoals.some(({ goal }) => isPerWeek(goal) !== isPerWeek(current.goal))) {
    adjustments.push({ type: 'pastScheduleReplaced' });
  }
  if (measure.isMinutes) adjustments.push({ type: 'minutesGoal' });
  if (measure.factor !== 1) adjustments.push({ type: 'scaled', factor: measure.factor });
  if (countCharacters(name) > LIMITS.nameLength) adjustments.push({ type: 'nameShortened' });
  if (countCharacters(unit ?? '') > LIMITS.unitLength) adjustments.push({ type: 'unitShortened' });
  if (source.hasDescription) adjustments.push({ type: 'descriptionOmitted' });

  const habit: Habit = {
    ...identity,
    name: truncateText(name, LIMITS.nameLength) || '?',
    mode: source.goal.type === 'atMost' ? 'quit' : 'build',
    colour: resolveColour(source.colour, identity.sortOrder),
    icon: null,
    unit: unit && truncateText(unit, LIMITS.unitLength),
    ...current.goal,
    rescueTarget: null,
    startDate,
    archived: source.isArchived,
    pauses: [],
    goalHistory: pastGoals.map(({ endDate, goal }) => ({ endDate, ...goal })),
    createdAt: toTimestamp(Date.parse(startDate)),
    deletedAt: null,
  };
  return { habit, adjustments };
}

function convertReminders(source: SourceHabit, { id, updatedAt }: HabitIdentity): Reminder[] {
  return uniq(source.reminderTimes)
    .sort()
    .map((time) => ({
      id: deriveId(`${id}:${time}`),
      habitId: id,
      time,
      updatedAt,
      deletedAt: null,
    }));
}

/** Fits the habits of another tracker, in list order, to Yeartile's records. */
export async function convertHabits(
  source: ImportSource,
  sourceHabits: SourceHabit[],
  context: ImportContext,
): Promise<ImportedFile> {
  const records = createEmptyRecordSet();
  const detailsByHabitId: ImportedFile['detailsByHabitId'] = new Map();
  const updatedAt = getSourceTimestamp(await findLastDate(sourceHabits, context));

  for (const [sortOrder, sourceHabit] of sourceHabits.entries()) {
    const identity = { id: deriveId(`${source}:${sourceHabit.key}`), sortOrder, updatedAt };
    const measure = getMeasure(sourceHabit);
    const { habit, adjustments } = convertHabit(sourceHabit, { identity, measure }, context);
    const dayOptions = { habitId: habit.id, factor: measure.factor, updatedAt, output: records };
    const reminders = convertReminders(sourceHabit, identity);

    records.habits.push(habit);
    records.reminders.push(...reminders.slice(0, LIMITS.reminderCount));
    detailsByHabitId.set(habit.id, {
      sourceName: sourceHabit.name,
      adjustments: [
        ...adjustments,
        ...sourceHabit.adjustments,
        ...(await convertDays(sourceHabit, dayOptions, context)),
        ...listCountedAdjustments({ remindersOmitted: reminders.length - LIMITS.reminderCount }),
      ],
    });
    await context.yieldToUi();
  }
  return { source, exportedAt: null, part: null, records, detailsByHabitId, adjustments: [] };
}

import { upperFirst } from 'es-toolkit';

import {
  DAYS_PER_WEEK,
  listWeekdays,
  type LocalDate,
  toDayIndex,
  type Weekday,
} from '../domain/calendar';
import type { DayProgress } from '../domain/dayProgress';
import { getTapIncrement, isPerWeek } from '../domain/goals';
import type { Goal, GoalType, Habit } from '../domain/records';
import type { Localization } from './localization';

type HabitFields = Pick<Habit, 'name' | 'mode' | 'unit'>;

function appendShortUnit(
  { t }: Localization,
  text: string,
  habit: HabitFields,
  goalType: GoalType,
): string {
  const unit = goalType === 'minutes' ? t('habit.minutesUnit') : habit.unit;
  return unit === null ? text : `${text} ${unit}`;
}

/** "30 minutes", "8 glasses" or "3 times". */
export function describeAmount(
  { t, formatNumber }: Localization,
  habit: Pick<Habit, 'unit'>,
  goalType: GoalType,
  count: number,
): string {
  if (goalType === 'minutes') return t('habit.minutes', { count });
  return habit.unit === null ? t('habit.times', { count }) : `${formatNumber(count)} ${habit.unit}`;
}

/** "Once a day", "30 minutes" or "Stay under 3 cups". */
export function describeGoal(localization: Localization, habit: HabitFields, goal: Goal): string {
  const { t, formatNumber } = localization;
  const { goalType, target } = goal;
  const isBuild = habit.mode === 'build';
  if (goalType === 'once') return t(isBuild ? 'habit.goal.once' : 'habit.goal.none');
  if (isBuild) return describeAmount(localization, habit, goalType, target);
  const amount = appendShortUnit(localization, formatNumber(target), habit, goalType);
  return t('habit.goal.stayUnder', { amount });
}

/** "Every day", "Mon, Wed, Fri" or "3 times a week". */
export function describeSchedule(
  { t, formatWeekday }: Localization,
  habit: Pick<Habit, 'mode'> & Goal,
  firstWeekday: Weekday,
): string {
  if (isPerWeek(habit)) {
    const key = habit.mode === 'quit' ? 'habit.schedule.cleanPerWeek' : 'habit.schedule.perWeek';
    return t(key, { count: habit.perWeek });
  }
  const weekdays = listWeekdays(firstWeekday).filter((day) => habit.weekdays.includes(day));
  if (habit.scheduleType === 'daily' || weekdays.length === DAYS_PER_WEEK) {
    return t('habit.schedule.daily');
  }
  return weekdays.map((weekday) => upperFirst(formatWeekday(weekday, 'abbreviated'))).join(', ');
}

/** "12 days" or "9 weeks". */
export function describeStreak(
  { t }: Localization,
  habit: Pick<Habit, 'scheduleType'>,
  count: number,
): string {
  return t(isPerWeek(habit) ? 'habit.weeks' : 'habit.days', { count });
}

/** "Paused until 20 January" or "Paused until you resume". */
export function describePause({ t, formatDay }: Localization, endDate: LocalDate | null): string {
  return endDate === null
    ? t('today.pausedIndefinitely')
    : t('today.pausedUntil', { date: formatDay(toDayIndex(endDate), 'dayMonth') });
}

/** One day's state: "3/8 glasses", "Done", "On track", "Slipped today" or "Skipped". */
export function describeDayProgress(
  localization: Localization,
  habit: HabitFields,
  progress: Pick<DayProgress, 'goal' | 'value' | 'isMet' | 'isSkipped' | 'isPaused'>,
  isToday: boolean,
): string {
  const { t, formatNumber } = localization;
  const { goal, value, isMet } = progress;
  const addUnit = (text: string) => appendShortUnit(localization, text, habit, goal.goalType);

  if (progress.isSkipped) return t('habit.progress.skipped');
  if (progress.isPaused && value === 0) return t('habit.progress.paused');
  if (habit.mode === 'quit') {
    if (!isMet) return t(isToday ? 'habit.progress.slippedToday' : 'habit.progress.slipped');
    if (value === 0) return t('habit.progress.onTrack');
    return t('habit.progress.onTrackWith', {
      value: addUnit(formatNumber(value)),
      limit: formatNumber(goal.target),
    });
  }
  if (goal.goalType !== 'once') {
    return addUnit(`${formatNumber(value)}/${formatNumber(goal.target)}`);
  }
  if (isMet) return t('habit.progress.done');
  return t(isToday ? 'habit.progress.onceToday' : 'habit.progress.notDone');
}

/** What a screen reader says for the check-in button. */
export function describeCheckInAction(
  localization: Localization,
  habit: HabitFields,
  { goal, value }: Pick<DayProgress, 'goal' | 'value'>,
): string {
  const { t } = localization;
  const { name } = habit;
  if (habit.mode === 'quit') return t('habit.checkIn.recordSlip', { name });
  if (goal.goalType === 'once') {
    return t(value > 0 ? 'habit.checkIn.uncheck' : 'habit.checkIn.markDone', { name });
  }
  const count = getTapIncrement(goal.goalType);
  const amount = goal.goalType === 'minutes' ? t('habit.minutes', { count }) : String(count);
  return t('habit.checkIn.add', { name, amount });
}

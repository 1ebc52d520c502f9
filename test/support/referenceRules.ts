import { sumBy } from 'es-toolkit';

import type { Entry, Habit } from '../../src/domain/records';
import { Square } from '../../src/domain/squares';

// A deliberately slow, literal reading of docs/rules.md that shares no logic with src/domain.

export function addDays(date: string, dayCount: number) {
  return new Date(Date.parse(date) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

const getWeekday = (date: string) => new Date(date).getUTCDay();

function judgeDay(habit: Habit, entries: Entry[], date: string) {
  const isBuild = habit.mode === 'build';
  const goal = habit.goalHistory.find((pastGoal) => pastGoal.endDate >= date) ?? habit;
  const entry = entries.find((item) => item.date === date);
  const { value = 0, rescued = false, skipped = false } = entry ?? {};
  const hasStarted =
    date >= habit.startDate ||
    (isBuild && entries.some((item) => item.value > 0 && item.date <= date));
  const isPaused = habit.pauses.some(
    (pause) => pause.startDate <= date && date <= (pause.endDate ?? date),
  );
  const isMet = isBuild ? value >= goal.target || rescued : value <= goal.target - 1;
  const isExcluded = skipped || !hasStarted || (isPaused && !(isBuild && isMet));
  const isScheduled =
    goal.scheduleType !== 'weekdays' || goal.weekdays.some((day) => day === getWeekday(date));
  const isDue = isScheduled && !isExcluded;
  return { date, goal, value, skipped, isPaused, isMet, isExcluded, isDue };
}

type Day = ReturnType<typeof judgeDay>;

function judgePeriod(days: Day[], requiredCount: number, today: string) {
  const lastDate = days.at(-1)?.date ?? today;
  const metCount = days.filter((day) => day.isMet && !day.isExcluded).length;
  const excludedCount = days.filter((day) => day.isExcluded).length;
  const isMet = metCount >= requiredCount;
  const isIgnored = !isMet && (lastDate === today || metCount + excludedCount >= requiredCount);
  return { days, lastDate, requiredCount, metCount, isMet, isIgnored };
}

type Period = ReturnType<typeof judgePeriod>;

function listPeriods(habit: Habit, days: Day[], today: string) {
  if (habit.scheduleType !== 'perWeek') {
    return days.filter((day) => day.isDue).map((day) => judgePeriod([day], 1, today));
  }
  return days.flatMap((day, index) => {
    if (getWeekday(day.date) !== 1) return [];
    const week = days.slice(index, index + 7);
    return [judgePeriod(week, Math.min(...week.map(({ goal }) => goal.perWeek)), today)];
  });
}

function tallyWindow(habit: Habit, periods: Period[], lastDate: string, dayCount: number) {
  const included = periods
    .filter((period) => period.lastDate > addDays(lastDate, -dayCount))
    .filter((period) => period.lastDate <= lastDate && period.lastDate >= habit.startDate);
  return {
    metDayCount: sumBy(included, (period) => Math.min(period.metCount, period.requiredCount)),
    dueDayCount: sumBy(included, (period) => period.requiredCount),
  };
}

function getTrendDirection(habit: Habit, periods: Period[], today: string) {
  const recent = tallyWindow(habit, periods, today, 30);
  const earlier = tallyWindow(habit, periods, addDays(today, -30), 30);
  const difference =
    recent.metDayCount / recent.dueDayCount - earlier.metDayCount / earlier.dueDayCount;
  const threshold = 0.05 + 1e-9;
  if (difference > threshold) return 'up';
  return difference < -threshold ? 'down' : 'flat';
}

function findWeakestWeekday(habit: Habit, periods: Period[], today: string) {
  if (habit.scheduleType === 'perWeek') return null;
  let weakestWeekday = null;
  let lowestShare = 1;
  for (const weekday of [1, 2, 3, 4, 5, 6, 0]) {
    const weekdayPeriods = periods.filter((period) => getWeekday(period.lastDate) === weekday);
    const { metDayCount, dueDayCount } = tallyWindow(habit, weekdayPeriods, today, 90);
    if (dueDayCount >= 4 && metDayCount / dueDayCount < lowestShare) {
      weakestWeekday = weekday;
      lowestShare = metDayCount / dueDayCount;
    }
  }
  return weakestWeekday;
}

function getSquare(habit: Habit, day: Day, periods: Period[]) {
  const isBuild = habit.mode === 'build';
  if (isBuild && day.value >= day.goal.target) return Square.Level4;
  if (isBuild && day.value > 0) return Math.min(Math.ceil((3 * day.value) / day.goal.target), 3);
  if (isBuild && day.isMet) return Square.Level1;
  if (day.skipped || (day.isPaused && day.date >= habit.startDate)) return Square.Skipped;
  if (!day.isDue || day.date < habit.startDate) return Square.Empty;
  if (!isBuild) return day.isMet ? Square.Level4 : Square.Missed;
  const period = periods.find(({ days }) => days.includes(day));
  if (period === undefined || period.isMet) return Square.Empty;
  const emptyDays = period.days.filter((item) => item.isDue && item.value === 0 && !item.isMet);
  const shortfallDays = emptyDays.slice(period.metCount - period.requiredCount);
  return shortfallDays.includes(day) ? Square.Missed : Square.Empty;
}

/** Judges `habit` over `dates`, which end with today and begin a week before anything happens. */
export function evaluateReference(habit: Habit, entries: Entry[], dates: string[], today: string) {
  const days = dates.map((date) => judgeDay(habit, entries, date));
  const periods = listPeriods(habit, days, today).filter((period) => !period.isIgnored);
  const runLengths = periods
    .map((period) => (period.isMet ? 'm' : ' '))
    .join('')
    .split(' ')
    .map((run) => run.length);
  const tally = tallyWindow(habit, periods, today, 90);
  const total = tallyWindow(habit, periods, today, dates.length);
  return {
    streaks: { current: runLengths.at(-1), best: Math.max(...runLengths) },
    statistics: {
      ...tally,
      hasEnoughData: total.dueDayCount >= 14 && tally.dueDayCount > 0,
      trend: { direction: getTrendDirection(habit, periods, today) },
      weakestWeekday: findWeakestWeekday(habit, periods, today),
    },
    squares: days.map((day) => getSquare(habit, day, periods)),
  };
}

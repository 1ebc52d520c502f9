import { groupBy } from 'es-toolkit';

import { type DayIndex, getWeekday } from '../../domain/calendar';
import { getDayProgress } from '../../domain/dayProgress';
import { isScheduledOn } from '../../domain/goals';
import type { HabitSummary } from '../../domain/summary';

type TodaySection = 'due' | 'notDue' | 'paused';

export type SectionedHabitIds = Record<TodaySection, string[]>;

export interface TodayRow {
  type: 'habit' | 'pausedHabit' | 'restDay' | 'notDueHeader' | 'pausedHeader';
  /** The habit id in a habit's row. */
  key: string;
}

/** The section ignores the day's own entry, so a card stays where it is when it is tapped. */
function getSection({ habit, timeline }: HabitSummary, day: DayIndex): TodaySection {
  const { goal, isPaused, isDue, isMet, week } = getDayProgress(timeline, day);
  if (isPaused) return day === timeline.today ? 'paused' : 'notDue';
  if (day < timeline.startDay || !isScheduledOn(goal, getWeekday(day))) return 'notDue';
  if (habit.mode === 'quit' || week === null) return 'due';
  const earlierMetCount = week.metCount - (isDue && isMet ? 1 : 0);
  return earlierMetCount >= week.requiredCount ? 'notDue' : 'due';
}

export function sectionHabits(
  summaries: readonly HabitSummary[],
  day: DayIndex,
): SectionedHabitIds {
  const sections = groupBy(
    summaries.filter(({ habit }) => !habit.archived),
    (summary) => getSection(summary, day),
  );
  const listIds = (section: HabitSummary[] = []) => section.map(({ habit }) => habit.id);
  return {
    due: listIds(sections.due),
    notDue: listIds(sections.notDue),
    paused: listIds(sections.paused),
  };
}

export function buildTodayRows(sections: SectionedHabitIds, isNotDueExpanded: boolean): TodayRow[] {
  const { due, notDue, paused } = sections;
  const rows: TodayRow[] = due.map((key) => ({ type: 'habit', key }));
  if (due.length === 0) rows.push({ type: 'restDay', key: 'restDay' });
  if (notDue.length > 0) rows.push({ type: 'notDueHeader', key: 'notDueHeader' });
  if (isNotDueExpanded) rows.push(...notDue.map((key): TodayRow => ({ type: 'habit', key })));
  if (paused.length > 0) rows.push({ type: 'pausedHeader', key: 'pausedHeader' });
  rows.push(...paused.map((key): TodayRow => ({ type: 'pausedHabit', key })));
  return rows;
}

import { groupBy, uniq } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { DayIndex } from '../../domain/calendar';
import { applyEntryColumns, EMPTY_HISTORY, type EntryHistory } from '../../domain/entryHistory';
import { compareHabits, type Habit, type Reminder } from '../../domain/records';
import type { DayRescueDecision, RescueDecision } from '../../domain/rescue';
import { type HabitSummary, summarizeHabit } from '../../domain/summary';
import type { CalendarService } from '../calendar/calendarService';
import type { Observable } from '../core/observable';
import type { Service } from '../core/service';
import type { RecordsService } from '../records/recordsService';
import type { RecordChanges } from '../records/recordsTransaction';

export interface HabitsState {
  /** The day as of which `summaries` are judged. */
  today: DayIndex;
  /** Habits that are not deleted, in list order. An unchanged habit keeps its object. */
  summaries: readonly HabitSummary[];
  summariesById: ReadonlyMap<string, HabitSummary>;
  /** Each habit's reminder times as `HH:mm`, in order. */
  reminderTimesByHabitId: ReadonlyMap<string, readonly string[]>;
  /** Today's decisions by habit id. */
  rescueDecisions: ReadonlyMap<string, RescueDecision>;
}

/** Mirrors the stored habits in memory, and keeps what is derived from them current. */
export interface HabitsService extends Service {
  state: Observable<HabitsState>;
}

interface HabitsDependencies {
  records: RecordsService;
  calendar: CalendarService;
}

function groupReminderTimes(reminders: Iterable<Reminder>): Map<string, string[]> {
  const liveReminders = [...reminders].filter((reminder) => reminder.deletedAt === null);
  return new Map(
    Object.entries(groupBy(liveReminders, (reminder) => reminder.habitId)).map(
      ([habitId, group]) => [habitId, uniq(group.map((reminder) => reminder.time)).sort()],
    ),
  );
}

export function createHabitsService({ records, calendar }: HabitsDependencies): HabitsService {
  const habits = new Map<string, Habit>();
  const reminders = new Map<string, Reminder>();
  let histories = new Map<string, EntryHistory>();
  let rescueDecisions: DayRescueDecision[] = [];

  const state = createStore<HabitsState>(() => ({
    today: calendar.state.getState().today,
    summaries: [],
    summariesById: new Map(),
    reminderTimesByHabitId: new Map(),
    rescueDecisions: new Map(),
  }));

  function getSummary(habit: Habit, today: DayIndex): HabitSummary {
    const history = histories.get(habit.id) ?? EMPTY_HISTORY;
    const previous = state.getState().summariesById.get(habit.id);
    const isCurrent =
      previous?.habit === habit &&
      previous.history === history &&
      previous.timeline.today === today;
    return isCurrent ? previous : summarizeHabit(habit, history, today);
  }

  function publishState(hasReminderChanges: boolean) {
    const { today } = calendar.state.getState();
    const summaries = [...habits.values()]
      .filter((habit) => habit.deletedAt === null)
      .sort(compareHabits)
      .map((habit) => getSummary(habit, today));
    const todayDecisions = rescueDecisions.filter(({ day }) => day === today);
    state.setState({
      today,
      summaries,
      summariesById: new Map(summaries.map((summary) => [summary.habit.id, summary])),
      rescueDecisions: new Map(todayDecisions.map(({ habitId, decision }) => [habitId, decision])),
      ...(hasReminderChanges && { reminderTimesByHabitId: groupReminderTimes(reminders.values()) }),
    });
  }

  function removeHabit(habitId: string) {
    habits.delete(habitId);
    histories.delete(habitId);
    rescueDecisions = rescueDecisions.filter((decision) => decision.habitId !== habitId);
    for (const reminder of reminders.values()) {
      if (reminder.habitId === habitId) reminders.delete(reminder.id);
    }
  }

  function applyChanges(changes: RecordChanges) {
    const { saved, removedHabitIds } = changes;
    removedHabitIds.forEach(removeHabit);
    for (const habit of saved.habits) habits.set(habit.id, habit);
    for (const reminder of saved.reminders) reminders.set(reminder.id, reminder);
    for (const [habitId, columns] of changes.entryColumns) {
      histories.set(habitId, applyEntryColumns(histories.get(habitId) ?? EMPTY_HISTORY, columns));
    }
    rescueDecisions.push(...changes.rescueDecisions);
    publishState(saved.reminders.length > 0 || removedHabitIds.length > 0);
  }

  // Subscribed from the start, so that no write between `load` and the first render is missed.
  records.subscribe(applyChanges);
  calendar.state.subscribe(({ today }, previous) => {
    if (today !== previous.today) publishState(false);
  });

  async function load() {
    calendar.readToday();
    await records.read(async (repositories) => {
      for (const habit of await repositories.habits.listAll()) habits.set(habit.id, habit);
      for (const item of await repositories.reminders.listAll()) reminders.set(item.id, item);
      histories = await repositories.entries.loadHistories();
      rescueDecisions = await repositories.rescueDecisions.listAll();
    });
    publishState(true);
  }

  return { state, load };
}

import * as z from 'zod/mini';

import type { Database } from '../../db/database';
import { toDayIndex } from '../../domain/calendar';
import {
  canTimeHabit,
  checkpointTimer,
  createTimer,
  isTimerRunning,
  pauseTimer,
  resumeTimer,
  type Timer,
  timerMinutesSchema,
  timerSchema,
} from '../../domain/timer';
import type { CalendarService } from '../calendar/calendarService';
import { combineUnsubscribes, type Observable } from '../core/observable';
import type { AppLifecycle, Clock, ReportError } from '../core/platform';
import type { Service } from '../core/service';
import { createStoredValue } from '../core/storedValue';
import { editEntry } from '../records/dayCommands';
import { getStoredHabit } from '../records/habitCommands';
import type { Command, RecordsService } from '../records/recordsService';
import type { RecordChanges } from '../records/recordsTransaction';

/** Keeps one timer for each habit. Timers of different habits run independently. */
export interface TimerService extends Service {
  state: Observable<Timer[]>;
  /** Starts the habit's timer, or resumes the one that it has. */
  start(habitId: string): Promise<void>;
  pause(habitId: string): Promise<void>;
  discard(habitId: string): Promise<void>;
  /** Adds `minutes` to the timer's day and removes the timer. Without a timer it adds nothing. */
  finish(habitId: string, minutes: number): Promise<void>;
}

interface TimerDependencies {
  database: Database;
  clock: Clock;
  lifecycle: AppLifecycle;
  reportError: ReportError;
  calendar: Pick<CalendarService, 'readToday'>;
  records: RecordsService;
}

const STORAGE_KEY = 'timers';
const timerListSchema = z.array(timerSchema);

/** One transaction changes the entry and the timer, so a killed process cannot add the minutes twice. */
function finishTimer(habitId: string, minutes: number): Command {
  return async (transaction) => {
    const { keyValues } = transaction.repositories;
    const timers = timerListSchema.safeParse(await keyValues.find(STORAGE_KEY)).data ?? [];
    const timer = timers.find((candidate) => candidate.habitId === habitId);
    if (timer === undefined) return;

    const day = toDayIndex(timer.date);
    if (!canTimeHabit(await getStoredHabit(transaction, habitId), day)) {
      throw new Error(`The goalType of habitId ${habitId} on ${timer.date} is not minutes`);
    }
    const amount = timerMinutesSchema.parse(minutes);
    await editEntry(habitId, { type: 'add', amount }, day)(transaction);
    await keyValues.save(
      STORAGE_KEY,
      timers.filter((other) => other !== timer),
    );
  };
}

export function createTimerService(dependencies: TimerDependencies): TimerService {
  const { database, clock, lifecycle, reportError, calendar, records } = dependencies;
  const storedTimers = createStoredValue(database, {
    key: STORAGE_KEY,
    schema: timerListSchema,
    defaultValue: [],
  });

  function start(habitId: string) {
    const now = clock.getNow();
    const today = calendar.readToday();
    return storedTimers.update((timers) =>
      timers.some((timer) => timer.habitId === habitId)
        ? timers.map((timer) => (timer.habitId === habitId ? resumeTimer(timer, now) : timer))
        : [...timers, createTimer(habitId, today, now)],
    );
  }

  function pause(habitId: string) {
    const now = clock.getNow();
    return storedTimers.update((timers) =>
      timers.map((timer) => (timer.habitId === habitId ? pauseTimer(timer, now) : timer)),
    );
  }

  function discard(habitId: string) {
    return storedTimers.update((timers) => timers.filter((timer) => timer.habitId !== habitId));
  }

  async function finish(habitId: string, minutes: number) {
    await records.execute(finishTimer(habitId, minutes));
    await storedTimers.load();
  }

  /** Runs on each lifecycle change, since the device clock is set while the app is in the background. */
  function checkpointTimers() {
    if (!storedTimers.state.getState().some(isTimerRunning)) return;
    const now = clock.getNow();
    storedTimers
      .update((timers) => timers.map((timer) => checkpointTimer(timer, now)))
      .catch(reportError);
  }

  /** Pauses the timer of a deleted habit, which can be restored, and removes that of a purged one. */
  function handleRecordChanges({ saved, removedHabitIds }: RecordChanges) {
    for (const { habitId } of storedTimers.state.getState()) {
      const savedHabit = saved.habits.find((habit) => habit.id === habitId);
      if (savedHabit === undefined && removedHabitIds.includes(habitId)) {
        discard(habitId).catch(reportError);
      } else if (savedHabit?.deletedAt) {
        pause(habitId).catch(reportError);
      }
    }
  }

  function watch() {
    checkpointTimers();
    return combineUnsubscribes(
      lifecycle.subscribe(checkpointTimers),
      records.subscribe(handleRecordChanges),
    );
  }

  const { state, load } = storedTimers;
  return { state, load, watch, start, pause, discard, finish };
}

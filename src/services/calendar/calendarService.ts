import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { type DayIndex, MILLISECONDS_PER_MINUTE } from '../../domain/calendar';
import { getTrackedDay, toWallTime } from '../../domain/localTime';
import { isRescueTime } from '../../domain/rescue';
import type { Settings } from '../../domain/settings';
import { combineUnsubscribes, type Observable } from '../core/observable';
import type { AppLifecycle, Clock } from '../core/platform';
import type { Service } from '../core/service';

interface CalendarState {
  today: DayIndex;
  timeZone: string;
  isRescueTime: boolean;
}

export interface CalendarService extends Service {
  state: Observable<CalendarState>;
  /** Reads the clock and the zone again, publishes any change and returns today. */
  readToday(): DayIndex;
}

interface CalendarDependencies {
  clock: Clock;
  lifecycle: AppLifecycle;
  settings: { state: Observable<Settings> };
}

export function createCalendarService(dependencies: CalendarDependencies): CalendarService {
  const { clock, lifecycle, settings } = dependencies;

  function computeState(): CalendarState {
    const { dayStartHour } = settings.state.getState();
    const timeZone = clock.getTimeZone();
    const wallTime = toWallTime(clock.getNow(), timeZone);
    return {
      today: getTrackedDay(wallTime, dayStartHour),
      timeZone,
      isRescueTime: isRescueTime(wallTime.minuteOfDay, dayStartHour),
    };
  }

  const state = createStore(computeState);

  function readToday(): DayIndex {
    const nextState = computeState();
    if (!isEqual(nextState, state.getState())) state.setState(nextState);
    return nextState.today;
  }

  function watch() {
    let timer: ReturnType<typeof setTimeout> | undefined;

    // Reading every minute also catches a clock or zone that changes while the app is open.
    function readEveryMinute() {
      clearTimeout(timer);
      readToday();
      if (lifecycle.getStatus() === 'background') return;
      const elapsedMilliseconds = clock.getNow() % MILLISECONDS_PER_MINUTE;
      timer = setTimeout(readEveryMinute, MILLISECONDS_PER_MINUTE - elapsedMilliseconds);
    }

    readEveryMinute();
    return combineUnsubscribes(
      lifecycle.subscribe(readEveryMinute),
      settings.state.subscribe(readToday),
      () => clearTimeout(timer),
    );
  }

  return { state, readToday, watch };
}

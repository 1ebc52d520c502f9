import { createStore, type StoreApi } from 'zustand/vanilla';

import { toDayIndex } from '../src/domain/calendar';
import { toInstant, toMinuteOfDay } from '../src/domain/localTime';
import type { Clock } from '../src/services/core/platform';

interface ClockAdjustment {
  offsetMilliseconds: number;
  /** Null for the base clock's zone. */
  timeZone: string | null;
}

export interface AdjustableClock extends Clock {
  state: StoreApi<ClockAdjustment>;
  /** Sets the clock to `YYYY-MM-DDTHH:mm` in its zone. It keeps running from there. */
  setLocalTime(localTime: string): void;
  setTimeZone(timeZone: string | null): void;
  advance(milliseconds: number): void;
}

export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  const state = createStore<ClockAdjustment>(() => ({ offsetMilliseconds: 0, timeZone: null }));
  const getTimeZone = () => state.getState().timeZone ?? baseClock.getTimeZone();
  return {
    state,
    getTimeZone,
    getNow: () => baseClock.getNow() + state.getState().offsetMilliseconds,
    setLocalTime(localTime) {
      const day = toDayIndex(localTime.slice(0, 10));
      const instant = toInstant(
        { day, minuteOfDay: toMinuteOfDay(localTime.slice(11)) },
        getTimeZone(),
      );
      state.setState({ offsetMilliseconds: instant - baseClock.getNow() });
    },
    setTimeZone: (timeZone) => state.setState({ timeZone }),
    advance: (milliseconds) =>
      state.setState(({ offsetMilliseconds }) => ({
        offsetMilliseconds: offsetMilliseconds + milliseconds,
      })),
  };
}

import type { Timer } from '../../domain/timer';
import type { SliceCreator } from '../types';

/** Each action shows a message if it fails, and returns whether it succeeded. */
export interface TimerSlice {
  /** Changes when a timer starts, pauses or ends, and not as time passes. */
  timers: Timer[];
  startTimer(habitId: string): Promise<boolean>;
  pauseTimer(habitId: string): Promise<boolean>;
  discardTimer(habitId: string): Promise<boolean>;
  finishTimer(habitId: string, minutes: number): Promise<boolean>;
}

export const createTimerSlice: SliceCreator<TimerSlice> = ({ timer }, set, get) => {
  timer.state.subscribe((timers) => set({ timers }));
  return {
    timers: timer.state.getState(),
    startTimer: (habitId) => get().reportSaveFailure(timer.start(habitId)),
    pauseTimer: (habitId) => get().reportSaveFailure(timer.pause(habitId)),
    discardTimer: (habitId) => get().reportSaveFailure(timer.discard(habitId)),
    finishTimer: (habitId, minutes) => get().reportSaveFailure(timer.finish(habitId, minutes)),
  };
};

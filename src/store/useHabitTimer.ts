import type { Timer } from '../domain/timer';
import { useAppStore } from './AppContext';

/** Returns the habit's timer, running or paused, or undefined when it has none. */
export function useHabitTimer(habitId: string): Timer | undefined {
  return useAppStore(({ timers }) => timers.find((timer) => timer.habitId === habitId));
}

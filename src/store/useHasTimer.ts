import { useAppStore } from './AppContext';

/** Returns whether the habit has a timer, running or paused. */
export function useHasTimer(habitId: string): boolean {
  return useAppStore(({ timers }) => timers.some((timer) => timer.habitId === habitId));
}

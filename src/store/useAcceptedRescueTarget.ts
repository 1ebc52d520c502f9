import { getDayProgress } from '../domain/dayProgress';
import { getRescueTarget } from '../domain/rescue';
import { useAppStore } from './AppContext';

/** Returns the smaller step that the user accepted for today and has not met yet, or null. */
export function useAcceptedRescueTarget(habitId: string): number | null {
  return useAppStore(({ rescueDecisions, summariesById }) => {
    const timeline = summariesById.get(habitId)?.timeline;
    if (timeline === undefined || rescueDecisions.get(habitId) !== 'accepted') return null;
    const { isDue, isMet, goal } = getDayProgress(timeline, timeline.today);
    return isDue && !isMet ? getRescueTarget(timeline.habit, goal) : null;
  });
}

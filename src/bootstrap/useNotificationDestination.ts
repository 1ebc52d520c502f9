import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { NavigationRef } from '../shared/navigation/routes';
import { useServices } from '../store/AppContext';

/** Opens the habit of a tapped notification, or Today, as soon as `canNavigate`. */
export function useNotificationDestination(
  navigationRef: NavigationRef,
  canNavigate: boolean,
): void {
  const { reminders, habits } = useServices();
  const destination = useStore(reminders.state, (state) => state.destination);

  useEffect(() => {
    if (destination === null || !canNavigate) return;
    reminders.clearDestination();
    const { habitId } = destination;
    if (habitId !== null && habits.state.getState().summariesById.has(habitId)) {
      navigationRef.navigate('HabitDetail', { habitId });
    } else {
      navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
  }, [destination, canNavigate, navigationRef, reminders, habits]);
}

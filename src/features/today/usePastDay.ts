import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { DayIndex } from '../../domain/calendar';
import { useServices } from '../../store/AppContext';

/** Holds the day that the user stepped back to, which is undefined while Today shows today. */
export function usePastDay(today: DayIndex): [DayIndex | undefined, (day: DayIndex) => void] {
  const { lifecycle } = useServices();
  const [chosenDay, setChosenDay] = useState<DayIndex>();
  const isPast = chosenDay !== undefined && chosenDay < today;

  // Someone who returns to the app expects to check in for today.
  useEffect(
    () =>
      lifecycle.subscribe((status) => {
        if (status === 'background') setChosenDay(undefined);
      }),
    [lifecycle],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isPast || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setChosenDay(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [isPast]),
  );

  return [isPast ? chosenDay : undefined, (day) => setChosenDay(day < today ? day : undefined)];
}

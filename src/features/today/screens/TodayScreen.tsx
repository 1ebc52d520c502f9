import { type ReactElement, useEffect, useState } from 'react';

import type { DayIndex } from '../../../domain/calendar';
import { Screen } from '../../../shared/components/Screen';
import { useAppStore, useServices } from '../../../store/AppContext';
import { HabitList } from '../components/HabitList';
import { NoHabits } from '../components/NoHabits';
import { TodayHeader } from '../components/TodayHeader';

export function TodayScreen(): ReactElement {
  const today = useAppStore((state) => state.today);
  const hasHabits = useAppStore((state) => state.summaries.some(({ habit }) => !habit.archived));
  const { lifecycle } = useServices();
  const [chosenDay, setChosenDay] = useState<DayIndex>();
  const pastDay = hasHabits && chosenDay !== undefined && chosenDay < today ? chosenDay : undefined;

  // Someone who returns to the app expects to check in for today.
  useEffect(
    () =>
      lifecycle.subscribe((status) => {
        if (status === 'background') setChosenDay(undefined);
      }),
    [lifecycle],
  );

  const header = (
    <TodayHeader
      day={pastDay ?? today}
      hasHabits={hasHabits}
      onChangeDay={(day) => setChosenDay(day < today ? day : undefined)}
    />
  );
  return (
    <Screen header={header} isScrollable={!hasHabits}>
      {hasHabits ? <HabitList pastDay={pastDay} /> : <NoHabits />}
    </Screen>
  );
}

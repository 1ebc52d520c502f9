import type { ReactElement } from 'react';

import { Screen } from '../../../shared/components/Screen';
import { useAppStore } from '../../../store/AppContext';
import { HabitList } from '../components/HabitList';
import { NoHabits } from '../components/NoHabits';
import { SyncInvitation } from '../components/SyncInvitation';
import { TodayHeader } from '../components/TodayHeader';
import { usePastDay } from '../usePastDay';

export function TodayScreen(): ReactElement {
  const today = useAppStore((state) => state.today);
  const hasHabits = useAppStore((state) => state.summaries.some(({ habit }) => !habit.archived));
  const [pastDay, showDay] = usePastDay(today);
  const day = hasHabits ? (pastDay ?? today) : today;

  const header = <TodayHeader day={day} hasHabits={hasHabits} onChangeDay={showDay} />;
  return (
    <Screen header={header} isScrollable={!hasHabits}>
      {!hasHabits && <SyncInvitation />}
      {hasHabits ? <HabitList pastDay={pastDay} /> : <NoHabits />}
    </Screen>
  );
}

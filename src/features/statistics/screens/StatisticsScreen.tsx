import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { MissingHabitScreen } from '../../../shared/components/MissingHabitScreen';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useHabitSummary } from '../../../store/AppContext';
import { NotEnoughData } from '../components/NotEnoughData';
import { RateCard } from '../components/RateCard';
import { TotalsCard } from '../components/TotalsCard';
import { WeekdayCard } from '../components/WeekdayCard';

export function StatisticsScreen({ route }: ScreenProps<'Statistics'>): ReactElement {
  const { t } = useLocalization();
  const summary = useHabitSummary(route.params.habitId);
  if (summary === undefined) return <MissingHabitScreen />;

  return (
    <Screen
      header={<ScreenHeader title={summary.habit.name} titleSuffix={t('statistics.title')} />}
    >
      {summary.statistics.hasEnoughData ? (
        <>
          <RateCard summary={summary} />
          <WeekdayCard summary={summary} />
        </>
      ) : (
        <NotEnoughData summary={summary} />
      )}
      <TotalsCard summary={summary} />
    </Screen>
  );
}

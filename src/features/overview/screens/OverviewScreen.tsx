import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFirstHistoryDay } from '../../../domain/historyRange';
import { tallyPeriods } from '../../../domain/statistics';
import { describeGridYear } from '../../../i18n/historyText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen, TabHeader } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { GridIllustration } from '../../../shared/grid/GridIllustration';
import { useYearSelection } from '../../../shared/grid/useYearSelection';
import { YearSwitcher } from '../../../shared/grid/YearSwitcher';
import { useAppStore } from '../../../store/AppContext';
import { FIXED_SIZE_FONT_SCALE, SPACING } from '../../../theme/tokens';
import { CombinedYearCard } from '../components/CombinedYearCard';
import { HabitYearCard } from '../components/HabitYearCard';

function EmptyOverview() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Screen header={<TabHeader title={t('common.tabs.overview')} />}>
      <EmptyState
        picture={<GridIllustration columnCount={12} width={220} />}
        title={t('overview.empty.title')}
        message={t('overview.empty.message')}
      >
        <Button
          label={t('overview.empty.action')}
          icon="plus"
          onPress={() => navigation.navigate('HabitEditor', {})}
        />
      </EmptyState>
    </Screen>
  );
}

export function OverviewScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const summaries = useAppStore((state) => state.summaries);
  const today = useAppStore((state) => state.today);
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  const timelines = useMemo(() => summaries.map(({ timeline }) => timeline), [summaries]);
  const firstHistoryDay = Math.min(
    today,
    ...timelines.map((timeline) => getFirstHistoryDay(timeline)),
  );
  const selection = useYearSelection({ firstHistoryDay, today, firstWeekday });
  if (timelines.length === 0) return <EmptyOverview />;

  const { range, year } = selection;
  const yearText = describeGridYear(localization, year);
  // An archived habit is listed for the years in which it counted.
  const listedTimelines = timelines.filter((timeline) =>
    timeline.habit.archived
      ? tallyPeriods(timeline, range).dueDayCount > 0
      : getFirstHistoryDay(timeline) <= range.lastDay,
  );
  const switcher = (
    <YearSwitcher selection={selection}>
      <Text
        variant="label"
        isCentred
        aria-live="polite"
        maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
        style={styles.year}
      >
        {yearText}
      </Text>
    </YearSwitcher>
  );

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.overview')} actions={switcher} />}
      isScrollable={false}
    >
      <FlashList
        data={listedTimelines}
        keyExtractor={({ habit }) => habit.id}
        renderItem={({ item }) => <HabitYearCard timeline={item} range={range} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <CombinedYearCard
              timelines={timelines}
              range={range}
              today={today}
              yearText={yearText}
            />
            {listedTimelines.length > 0 && <Section title={t('overview.habits')} />}
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  year: { minWidth: 64 },
  header: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});

import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayIndex } from '../../../domain/calendar';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Icon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useDerivedState } from '../../../store/AppContext';
import { useColours } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING, SWATCHES } from '../../../theme/tokens';
import { buildTodayRows, sectionHabits, type TodayRow } from '../todayRows';
import { HabitCard } from './HabitCard';
import { PausedHabitCard, PausedHeader } from './PausedHabits';
import { RescueBanner } from './RescueBanner';
import { SyncInvitation } from './SyncInvitation';
import { TimerBanner } from './TimerBanner';

/** Lets the last card scroll clear of the Undo snackbar. */
const SNACKBAR_CLEARANCE = 72;

interface NotDueHeaderProps {
  title: string;
  habitCount: number;
  isExpanded: boolean;
  onPress(): void;
}

function NotDueHeader({ title, habitCount, isExpanded, onPress }: NotDueHeaderProps) {
  const { secondaryText } = useColours();
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.sectionHeader}>
      <Text variant="overline" tone="secondaryText" style={styles.sectionTitle}>
        {title} · {habitCount}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} colour={secondaryText} />
    </Touchable>
  );
}

/** Lists the habits of `pastDay`, or else of today. */
export function HabitList({ pastDay }: { pastDay: DayIndex | undefined }): ReactElement {
  const { t } = useLocalization();
  const sections = useDerivedState((state) =>
    sectionHabits(state.summaries, pastDay ?? state.today),
  );
  const [isNotDueExpanded, setIsNotDueExpanded] = useState(false);
  const rows = useMemo(
    () => buildTodayRows(sections, isNotDueExpanded),
    [sections, isNotDueExpanded],
  );

  function renderRow({ type, key }: TodayRow) {
    switch (type) {
      case 'habit':
        return <HabitCard habitId={key} pastDay={pastDay} />;
      case 'pausedHabit':
        return <PausedHabitCard habitId={key} />;
      case 'pausedHeader':
        return <PausedHeader habitIds={sections.paused} />;
      case 'restDay':
        return (
          <Card>
            <EmptyState
              picture={<IconTile icon="coffee-outline" colour={SWATCHES.green} size={64} />}
              title={t('today.restDay.title')}
              message={t('today.restDay.message')}
            />
          </Card>
        );
      case 'notDueHeader':
        return (
          <NotDueHeader
            title={t(pastDay === undefined ? 'today.notDueToday' : 'today.notDue')}
            habitCount={sections.notDue.length}
            isExpanded={isNotDueExpanded}
            onPress={() => setIsNotDueExpanded(!isNotDueExpanded)}
          />
        );
    }
  }

  return (
    <FlashList
      testID="habit-list"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={
        <>
          <TimerBanner />
          {pastDay === undefined && <RescueBanner />}
          <SyncInvitation />
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SNACKBAR_CLEARANCE,
  },
  row: { paddingBottom: SPACING.md },
  sectionTitle: { flexShrink: 1 },
  sectionHeader: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    marginBottom: -SPACING.sm,
  },
});

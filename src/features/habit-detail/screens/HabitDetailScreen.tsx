import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFirstHistoryDay } from '../../../domain/historyRange';
import type { HabitSummary } from '../../../domain/summary';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { IconButton } from '../../../shared/components/IconButton';
import { MissingHabitScreen } from '../../../shared/components/MissingHabitScreen';
import { NotesFailure } from '../../../shared/components/NotesFailure';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useYearSelection } from '../../../shared/grid/useYearSelection';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppStore, useHabitSummary } from '../../../store/AppContext';
import { useNotes } from '../../../store/useNotes';
import { useColours } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { HabitHeading } from '../components/HabitHeading';
import { HistoryList } from '../components/HistoryList';
import { InactiveNotice } from '../components/InactiveNotice';
import { StreaksCard } from '../components/StreaksCard';
import { YearCard } from '../components/YearCard';

/** The history grows by this many days as the user nears its end. */
const HISTORY_PAGE_SIZE = 120;
/** Past this scroll offset the heading is out of view, and the header shows the name. */
const HEADING_HEIGHT = 44;

function HistoryHeading({ habitId }: { habitId: string }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { secondaryText } = useColours();
  return (
    <View style={styles.historyHeading}>
      <Text role="heading" variant="overline" tone="secondaryText">
        {t('habitDetail.history')}
      </Text>
      <IconButton
        icon="magnify"
        label={t('habitDetail.search.title')}
        colour={secondaryText}
        onPress={() => navigation.navigate('NoteSearch', { habitId })}
      />
    </View>
  );
}

function HabitDetail({ summary }: { summary: HabitSummary }) {
  const { habit, timeline } = summary;
  const { today } = timeline;
  const habitId = habit.id;
  const { t } = useLocalization();
  const navigation = useNavigation();
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  const { data: notes, isError, refetch } = useNotes(habitId);
  const noteDays = useMemo(
    () => notes && [...notes.keys()].filter((day) => day <= today),
    [notes, today],
  );
  const firstHistoryDay = getFirstHistoryDay(timeline, noteDays);
  const selection = useYearSelection({ firstHistoryDay, today, firstWeekday });
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);
  const [dayLimit, setDayLimit] = useState(HISTORY_PAGE_SIZE);
  const days = useMemo(
    () => range(today, Math.max(firstHistoryDay - 1, today - dayLimit), -1),
    [today, firstHistoryDay, dayLimit],
  );
  // The first frame shows the year; the rows follow in a background render.
  const showsHistory = useDeferredValue(true, false);

  const actions = (
    <>
      {!habit.archived && (
        <IconButton
          icon="pause-circle-outline"
          label={t('habitDetail.pause')}
          onPress={() => navigation.navigate('Pause', { habitId })}
        />
      )}
      <IconButton
        icon="share-variant-outline"
        label={t('habitDetail.share.title')}
        onPress={() => navigation.navigate('ShareYear', { habitId, year: selection.year })}
      />
      <IconButton
        icon="pencil-outline"
        label={t('habitDetail.edit')}
        onPress={() => navigation.navigate('HabitEditor', { habitId })}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={isHeadingHidden ? habit.name : undefined} actions={actions} />}
      isScrollable={false}
    >
      <HistoryList
        timeline={timeline}
        days={showsHistory ? days : []}
        notes={notes}
        maxNoteLineCount={2}
        onEndReached={() => setDayLimit(days.length + HISTORY_PAGE_SIZE)}
        onScroll={(offset) => setIsHeadingHidden(offset > HEADING_HEIGHT)}
        header={
          <View style={styles.header}>
            <HabitHeading timeline={timeline} />
            <InactiveNotice habit={habit} today={today} />
            <StreaksCard summary={summary} />
            <YearCard timeline={timeline} selection={selection} noteDays={noteDays} />
            {isError && <NotesFailure onRetry={() => void refetch()} />}
            {showsHistory && <HistoryHeading habitId={habitId} />}
          </View>
        }
      />
    </Screen>
  );
}

export function HabitDetailScreen({ route }: ScreenProps<'HabitDetail'>): ReactElement {
  const { habitId } = route.params;
  const summary = useHabitSummary(habitId);
  return summary ? <HabitDetail key={habitId} summary={summary} /> : <MissingHabitScreen />;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  historyHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    paddingLeft: SPACING.xs,
  },
});

import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { buildNoteIndex, searchNotes } from '../../../domain/noteSearch';
import type { Timeline } from '../../../domain/timeline';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconTile } from '../../../shared/components/IconTile';
import { MissingHabitScreen } from '../../../shared/components/MissingHabitScreen';
import { NotesFailure } from '../../../shared/components/NotesFailure';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { TextField } from '../../../shared/components/TextField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useHabitSummary } from '../../../store/AppContext';
import { useNotes } from '../../../store/useNotes';
import { SPACING } from '../../../theme/tokens';
import { HistoryList } from '../components/HistoryList';

function SearchResults({ timeline, query }: { timeline: Timeline; query: string }) {
  const { t } = useLocalization();
  const { habit, today } = timeline;
  const { data: notes, isPending, isError, refetch } = useNotes(habit.id);
  const index = useMemo(() => (notes ? buildNoteIndex(notes, today) : []), [notes, today]);
  const days = useMemo(() => searchNotes(index, query), [index, query]);

  function renderHeader() {
    if (isPending) return <ActivityIndicator aria-label={t('common.loading')} />;
    if (isError) return <NotesFailure onRetry={() => void refetch()} />;
    if (days.length > 0) {
      return (
        <Text variant="overline" tone="secondaryText" aria-live="polite" style={styles.count}>
          {t('habitDetail.search.count', { count: days.length })}
        </Text>
      );
    }
    const reason = index.length === 0 ? 'noNotes' : 'noResults';
    return (
      <EmptyState
        picture={<IconTile icon="note-search-outline" colour={habit.colour} size={64} />}
        title={t(`habitDetail.search.${reason}.title`)}
        message={t(`habitDetail.search.${reason}.message`)}
      />
    );
  }

  return <HistoryList timeline={timeline} days={days} notes={notes} header={renderHeader()} />;
}

export function NoteSearchScreen({ route }: ScreenProps<'NoteSearch'>): ReactElement {
  const { t } = useLocalization();
  const summary = useHabitSummary(route.params.habitId);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  if (summary === undefined) return <MissingHabitScreen />;

  return (
    <Screen header={<ScreenHeader title={t('habitDetail.search.title')} />} isScrollable={false}>
      <View style={styles.field}>
        <TextField
          label={t('habitDetail.search.title')}
          placeholder={t('habitDetail.search.placeholder')}
          value={query}
          onChangeText={setQuery}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="search"
          enterKeyHint="search"
          clearButtonMode="while-editing"
        />
      </View>
      <SearchResults timeline={summary.timeline} query={deferredQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  count: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});

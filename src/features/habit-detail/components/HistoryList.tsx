import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DayIndex } from '../../../domain/calendar';
import type { Timeline } from '../../../domain/timeline';
import { SPACING } from '../../../theme/tokens';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  timeline: Timeline;
  days: readonly DayIndex[];
  notes: ReadonlyMap<DayIndex, string> | undefined;
  /** Without it, notes are shown whole. */
  maxNoteLineCount?: number;
  header: ReactElement;
  onEndReached?(): void;
  onScroll?(offset: number): void;
}

/** Lists `days` in one card. Each row is derived from the timeline when it comes into view. */
export function HistoryList(props: HistoryListProps): ReactElement {
  const { timeline, days, notes, maxNoteLineCount, header, onEndReached, onScroll } = props;
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      testID="history-list"
      data={days}
      keyExtractor={String}
      renderItem={({ item: day, index }) => (
        <HistoryRow
          timeline={timeline}
          day={day}
          note={notes?.get(day)}
          maxNoteLineCount={maxNoteLineCount}
          isFirst={index === 0}
          isLast={index === days.length - 1}
        />
      )}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.y)}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
    />
  );
}

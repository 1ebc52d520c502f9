import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayIndex } from '../../domain/calendar';
import { getDayProgress } from '../../domain/dayProgress';
import { getDaySquare } from '../../domain/dayStatus';
import type { Timeline } from '../../domain/timeline';
import { describeDayRecord } from '../../i18n/historyText';
import { useLocalization } from '../../i18n/LocalizationContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { DaySquare } from '../grid/DaySquare';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SQUARE_SIZE = 20;

interface DayRowProps {
  timeline: Timeline;
  day: DayIndex;
  title: string;
  note?: string;
  maxNoteLineCount?: number;
  onPress(): void;
}

/** One day of one habit in a list: its square, what was recorded, and its note. */
export function DayRow(props: DayRowProps): ReactElement {
  const { timeline, day, title, note, maxNoteLineCount, onPress } = props;
  const recordText = describeDayRecord(useLocalization(), timeline, day);
  return (
    <Touchable
      aria-label={[title, recordText, note].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.container}
    >
      <View style={styles.row}>
        <DaySquare
          state={getDaySquare(timeline, day)}
          colour={timeline.habit.colour}
          size={SQUARE_SIZE}
          isRescued={getDayProgress(timeline, day).isRescued}
        />
        <Text variant="row" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" tone="secondaryText" isTabular style={styles.record}>
          {recordText}
        </Text>
      </View>
      {note !== undefined && (
        <Text
          variant="caption"
          tone="secondaryText"
          numberOfLines={maxNoteLineCount}
          style={styles.note}
        >
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  record: { maxWidth: '45%', textAlign: 'right' },
  note: { marginLeft: SQUARE_SIZE + SPACING.md },
});

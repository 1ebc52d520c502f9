import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import type { DayIndex } from '../../../domain/calendar';
import type { Timeline } from '../../../domain/timeline';
import { describeListDay } from '../../../i18n/historyText';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { DayRow } from '../../../shared/components/DayRow';
import { createThemedStyles } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';

interface HistoryRowProps {
  timeline: Timeline;
  day: DayIndex;
  note: string | undefined;
  maxNoteLineCount: number | undefined;
  isFirst: boolean;
  isLast: boolean;
}

/** A day of the history, drawn as one slice of the list's card. */
export const HistoryRow = memo(function HistoryRow(props: HistoryRowProps): ReactElement {
  const { isFirst, isLast, ...row } = props;
  const { timeline, day } = row;
  const styles = useStyles();
  const navigation = useNavigation();
  const title = describeListDay(useLocalization(), day, timeline.today);

  function openDay() {
    Keyboard.dismiss();
    navigation.navigate('DaySheet', { habitId: timeline.habit.id, day });
  }

  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      <DayRow {...row} title={title} onPress={openDay} />
    </View>
  );
});

const useStyles = createThemedStyles((colours) => ({
  slice: {
    // Overlaps the next slice, since the list can leave a gap of less than 1 dp between rows.
    marginBottom: -1,
    paddingBottom: 1,
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  first: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import type { Timeline } from '../../../domain/timeline';
import { CARD_HORIZONTAL_INSET } from '../../../shared/components/Card';
import { useContentWidth } from '../../../shared/components/Screen';
import { Touchable } from '../../../shared/components/Touchable';
import { PastYearGrid } from '../../../shared/grid/PastYearGrid';
import { useAppStore } from '../../../store/AppContext';

/** A card's year. It follows the rest of the card in a background render, as its costliest part. */
export const HabitYear = memo(function HabitYear({
  timeline,
}: {
  timeline: Timeline;
}): ReactElement {
  const habitId = timeline.habit.id;
  const navigation = useNavigation();
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  const width = useContentWidth() - CARD_HORIZONTAL_INSET;
  const drawnTimeline = useDeferredValue(timeline);
  // The list recycles a card for another habit, whose year must not show in between.
  const isRecycled = drawnTimeline.habit.id !== habitId;
  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={() => navigation.navigate('HabitDetail', { habitId })}
      style={isRecycled && styles.hidden}
    >
      <PastYearGrid timeline={drawnTimeline} firstWeekday={firstWeekday} width={width} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});

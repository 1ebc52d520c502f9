import { clamp } from 'es-toolkit';
import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { type DayIndex, DAYS_PER_WEEK } from '../../domain/calendar';
import { type ExplorerLayout, MONTH_LABELS_HEIGHT, WEEKDAY_LABELS_WIDTH } from './explorerLayout';
import { MonthLabels, WeekdayLabels } from './GridLabels';
import { MinimapWindow } from './MinimapWindow';
import { PressableGrid } from './PressableGrid';
import type { YearGridProps } from './YearGrid';

export interface YearScrollerProps extends Omit<YearGridProps, 'width' | 'outlinedDay'> {
  layout: ExplorerLayout;
  today: DayIndex;
  onPressDay(day: DayIndex): void;
}

/** The grid at a tappable size, which opens at today, and its window on the minimap. */
export function YearScroller({ layout, today, ...grid }: YearScrollerProps): ReactElement {
  const { range } = grid;
  const { pitch, visibleColumnCount } = layout;
  const todayColumn = Math.floor((today - range.originDay) / DAYS_PER_WEEK);
  const initialOffset =
    pitch * (clamp(todayColumn + 1, visibleColumnCount, range.columnCount) - visibleColumnCount);

  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(initialOffset);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ x: initialOffset, animated: false });
  }, [scrollRef, initialOffset, range.originDay]);

  return (
    <>
      <MinimapWindow layout={layout} scrollRef={scrollRef} scrollOffset={scrollOffset} />
      <View style={[styles.row, { height: layout.scrollerHeight }]}>
        <View style={styles.weekdays}>
          <WeekdayLabels range={range} pitch={pitch} />
        </View>
        <Animated.ScrollView
          ref={scrollRef}
          horizontal
          contentOffset={{ x: initialOffset, y: 0 }}
          onScroll={handleScroll}
          scrollEventThrottle={16}
          showsHorizontalScrollIndicator={false}
          bounces={false}
        >
          <View>
            <MonthLabels range={range} pitch={pitch} />
            <PressableGrid {...grid} width={layout.contentWidth} outlinedDay={today} />
          </View>
        </Animated.ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdays: { width: WEEKDAY_LABELS_WIDTH, paddingTop: MONTH_LABELS_HEIGHT },
});

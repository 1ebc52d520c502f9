import { clamp } from 'es-toolkit';
import { type ReactElement, useDeferredValue, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { type DayIndex, DAYS_PER_WEEK } from '../../domain/calendar';
import type { GridRange } from '../../domain/gridRange';
import { Square, type Squares, type SquareState } from '../../domain/squares';
import { useLocalization } from '../../i18n/LocalizationContext';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { MONTH_LABELS_HEIGHT, MonthLabels, WeekdayLabels } from './GridLabels';
import { GridLegend } from './GridLegend';
import { getGridSize, getPitch, GRID_PITCH } from './gridPaths';
import { Minimap } from './Minimap';
import { PressableGrid } from './PressableGrid';

/** The pitch is the nearest one to this at which whole columns fill the viewport. */
const PREFERRED_PITCH = 31;
const WEEKDAY_LABELS_WIDTH = 24;

interface YearExplorerProps {
  /** What the spoken summary calls the grid. */
  label: string;
  range: GridRange;
  squares: Squares;
  colour: string;
  width: number;
  today: DayIndex;
  noteDays?: readonly DayIndex[];
  onPressDay(day: DayIndex): void;
}

function countSquares({ states }: Squares, ...countedStates: SquareState[]): number {
  return states.filter((state) => countedStates.includes(state as SquareState)).length;
}

/** A minimap of the year above the same grid at a tappable size, which opens at today. */
export function YearExplorer(props: YearExplorerProps): ReactElement {
  const { label, range, squares, colour, width, today, noteDays, onPressDay } = props;
  const { t } = useLocalization();
  const viewportWidth = width - WEEKDAY_LABELS_WIDTH;
  const visibleColumnCount = Math.round(viewportWidth / PREFERRED_PITCH);
  const pitch = getPitch(visibleColumnCount, viewportWidth);
  const gridSize = getGridSize(range.columnCount);
  const contentWidth = (gridSize.width * pitch) / GRID_PITCH;
  const rowHeight = MONTH_LABELS_HEIGHT + (gridSize.height * pitch) / GRID_PITCH;
  const todayColumn = Math.floor((today - range.originDay) / DAYS_PER_WEEK);
  const initialOffset =
    pitch * (clamp(todayColumn + 1, visibleColumnCount, range.columnCount) - visibleColumnCount);

  // The first frame shows the minimap. The rest follows in a background render, into reserved room.
  const isComplete = useDeferredValue(true, false);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(initialOffset);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ x: initialOffset, animated: false });
  }, [scrollRef, initialOffset, range.originDay, isComplete]);

  const grid = { range, squares, colour };
  const summary = t('habitDetail.grid.summary', {
    label,
    fullCount: countSquares(squares, Square.Level4),
    partialCount: countSquares(squares, Square.Level1, Square.Level2, Square.Level3),
    missedCount: countSquares(squares, Square.Missed),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.explorer}>
      <Minimap
        {...grid}
        width={width}
        scrollRef={scrollRef}
        scrollOffset={scrollOffset}
        viewportWidth={viewportWidth}
        contentWidth={contentWidth}
      />
      <View style={[styles.row, { minHeight: rowHeight }]}>
        <View style={styles.weekdays}>
          {isComplete && <WeekdayLabels range={range} pitch={pitch} />}
        </View>
        {isComplete && (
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
              <View style={styles.months}>
                <MonthLabels range={range} pitch={pitch} />
              </View>
              <PressableGrid
                {...grid}
                width={contentWidth}
                outlinedDay={today}
                noteDays={noteDays}
                onPressDay={onPressDay}
              />
            </View>
          </Animated.ScrollView>
        )}
      </View>
      <View style={styles.legend}>
        {isComplete && <GridLegend squares={squares} colour={colour} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  explorer: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  weekdays: { width: WEEKDAY_LABELS_WIDTH, paddingTop: MONTH_LABELS_HEIGHT },
  months: { height: MONTH_LABELS_HEIGHT },
  legend: { minHeight: TYPOGRAPHY.small.lineHeight },
});

import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import type { DayIndex } from '../../domain/calendar';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { findDayAt, getGridSize, getSquareOrigin, SQUARE_RADIUS, SQUARE_SIDE } from './gridPaths';
import { YearGrid, type YearGridProps } from './YearGrid';

interface PressableGridProps extends YearGridProps {
  onPressDay(day: DayIndex): void;
}

/** A grid with one press handler, which finds the day from the touch position. */
export function PressableGrid({ onPressDay, ...grid }: PressableGridProps): ReactElement {
  const styles = useStyles();
  const [pressedDay, setPressedDay] = useState<DayIndex | null>(null);
  const scale = grid.width / getGridSize(grid.range.columnCount).width;
  const pressedOrigin = pressedDay === null ? null : getSquareOrigin(grid.range, pressedDay);

  function findTouchedDay({ nativeEvent }: GestureResponderEvent) {
    return findDayAt(grid.range, nativeEvent.locationX / scale, nativeEvent.locationY / scale);
  }

  function handleRelease(event: GestureResponderEvent) {
    setPressedDay(null);
    if (pressedDay !== null && findTouchedDay(event) === pressedDay) onPressDay(pressedDay);
  }

  // Responder events carry the touch position on every platform; Pressable's onPress does not.
  return (
    <View
      testID="pressable-grid"
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => setPressedDay(findTouchedDay(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setPressedDay(null)}
      style={[styles.grid, { width: grid.width }]}
    >
      <YearGrid {...grid} />
      {pressedOrigin && (
        <View
          style={[
            styles.pressedSquare,
            {
              left: pressedOrigin.x * scale,
              top: pressedOrigin.y * scale,
              width: SQUARE_SIDE * scale,
              borderRadius: SQUARE_RADIUS * scale,
            },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  // locationX is relative to the touched view, so no child may receive the touch.
  grid: { pointerEvents: 'box-only' },
  pressedSquare: {
    position: 'absolute',
    aspectRatio: 1,
    backgroundColor: colours.text,
    opacity: 0.25,
  },
}));

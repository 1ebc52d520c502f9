import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Square, type SquareState } from '../../domain/squares';
import { useColours, useHabitPalette } from '../../theme/ThemeProvider';
import { DOT_RADIUS, SQUARE_RADIUS, SQUARE_SIDE } from './gridPaths';

interface DaySquareProps {
  state: SquareState;
  colour: string;
  size: number;
  isRescued?: boolean;
}

/** One square as a grid draws it, for lists and legends. */
export function DaySquare({ state, colour, size, isRescued }: DaySquareProps): ReactElement {
  const colours = useColours();
  const { levels } = useHabitPalette(colour);
  const scale = size / SQUARE_SIDE;
  const dotRadius = Math.max(DOT_RADIUS * scale, 2);
  const fill = [colours.emptySquare, ...levels, colours.missedSquare][state];
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: SQUARE_RADIUS * scale, backgroundColor: fill },
        state === Square.Skipped && { borderWidth: 1.5, borderColor: colours.skippedOutline },
      ]}
    >
      {isRescued && (
        <View
          style={{ padding: dotRadius, borderRadius: dotRadius, backgroundColor: colours.text }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});

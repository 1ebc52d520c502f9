import { chunk, range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '../../../shared/components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/tokens';

interface Choice {
  /** What a screen reader says. Unique within the grid. */
  label: string;
  isSelected: boolean;
  content: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

interface ChoiceGridProps {
  /** What a screen reader calls the group. */
  label: string;
  choices: readonly Choice[];
  columnCount: number;
  allowsMultiple?: boolean;
}

const GAP = 6;
const MAX_COLUMN_COUNT = 8;

/** Returns how many columns fit in `width`, each `MIN_TOUCH_SIZE` wide with its hit slop. */
export function getColumnCount(width: number): number {
  return Math.min(MAX_COLUMN_COUNT, Math.floor((width + GAP) / MIN_TOUCH_SIZE));
}

/** Equal tiles in rows: swatches, icons, weekdays and weekly counts. */
export function ChoiceGrid(props: ChoiceGridProps): ReactElement {
  const { label, choices, columnCount, allowsMultiple } = props;
  return (
    <View role={allowsMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
      {chunk(choices, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((choice) => (
            <Touchable
              key={choice.label}
              role={allowsMultiple ? 'checkbox' : 'radio'}
              aria-label={choice.label}
              aria-checked={choice.isSelected}
              hitSlop={GAP / 2}
              onPress={() => choice.onPress()}
              style={[styles.tile, choice.style]}
            >
              {choice.content}
            </Touchable>
          ))}
          {range(columnCount - row.length).map((index) => (
            <View key={index} style={styles.tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  tile: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
});

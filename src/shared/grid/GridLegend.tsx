import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Square, type Squares } from '../../domain/squares';
import { useLocalization } from '../../i18n/LocalizationContext';
import { SPACING } from '../../theme/tokens';
import { Text } from '../components/Text';
import { DaySquare } from './DaySquare';

const SQUARE_SIZE = 12;
const LEVELS = [Square.Level1, Square.Level2, Square.Level3, Square.Level4];

function Label({ children }: { children: ReactNode }) {
  return (
    <Text variant="small" tone="secondaryText">
      {children}
    </Text>
  );
}

interface GridLegendProps {
  squares: Squares;
  colour: string;
  /** Whether any square is partly filled. */
  hasShades: boolean;
}

/** Explains the squares. Shades, skips and rescues appear only when the grid has any. */
export function GridLegend({ squares, colour, hasShades }: GridLegendProps): ReactElement {
  const { t } = useLocalization();
  const squareProps = { colour, size: SQUARE_SIZE };
  return (
    <View style={styles.legend}>
      {!hasShades && (
        <View style={styles.item}>
          <DaySquare {...squareProps} state={Square.Level4} />
          <Label>{t('habitDetail.grid.met')}</Label>
        </View>
      )}
      <View style={styles.item}>
        <DaySquare {...squareProps} state={Square.Missed} />
        <Label>{t('habitDetail.grid.missed')}</Label>
      </View>
      {squares.states.includes(Square.Skipped) && (
        <View style={styles.item}>
          <DaySquare {...squareProps} state={Square.Skipped} />
          <Label>{t('habitDetail.grid.skipped')}</Label>
        </View>
      )}
      {squares.rescuedDays.length > 0 && (
        <View style={styles.item}>
          <DaySquare {...squareProps} state={Square.Level2} isRescued />
          <Label>{t('daySheet.status.rescued')}</Label>
        </View>
      )}
      {hasShades && (
        <View style={[styles.item, styles.levels]}>
          <Label>{t('habitDetail.grid.less')}</Label>
          {LEVELS.map((state) => (
            <DaySquare key={state} {...squareProps} state={state} />
          ))}
          <Label>{t('habitDetail.grid.more')}</Label>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  levels: { marginLeft: 'auto' },
});

import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Square, type Squares, type SquareState } from '../../domain/squares';
import { useLocalization } from '../../i18n/LocalizationContext';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { getExplorerLayout, MINIMAP_MARGIN } from './explorerLayout';
import { GridLegend } from './GridLegend';
import { YearGrid } from './YearGrid';
import { YearScroller, type YearScrollerProps } from './YearScroller';

interface YearExplorerProps extends Omit<YearScrollerProps, 'layout'> {
  /** What the spoken summary calls the grid. */
  label: string;
  width: number;
}

function countSquares({ states }: Squares, ...countedStates: SquareState[]): number {
  return states.filter((state) => countedStates.includes(state as SquareState)).length;
}

/** A minimap of the year above the same grid at a tappable size. */
export function YearExplorer({ label, width, ...scroller }: YearExplorerProps): ReactElement {
  const { range, squares, colour } = scroller;
  const { t } = useLocalization();
  const layout = getExplorerLayout(range.columnCount, width);
  // The first frame shows the minimap. The rest follows in a background render, into reserved room.
  const isComplete = useDeferredValue(true, false);
  const reservedHeight = layout.scrollerHeight + SPACING.md + TYPOGRAPHY.small.lineHeight;

  const partialCount = countSquares(squares, Square.Level1, Square.Level2, Square.Level3);
  const summary = t('habitDetail.grid.summary', {
    label,
    fullCount: countSquares(squares, Square.Level4),
    partialCount,
    missedCount: countSquares(squares, Square.Missed),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.explorer}>
      <View style={styles.minimap}>
        <YearGrid range={range} squares={squares} colour={colour} width={width} />
      </View>
      {isComplete ? (
        <>
          <YearScroller {...scroller} layout={layout} />
          <GridLegend squares={squares} colour={colour} hasShades={partialCount > 0} />
        </>
      ) : (
        <View style={{ height: reservedHeight }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  explorer: { gap: SPACING.md },
  minimap: { paddingVertical: MINIMAP_MARGIN },
});

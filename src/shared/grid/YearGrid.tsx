import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { GridRange } from '../../domain/gridRange';
import { Square, type Squares } from '../../domain/squares';
import { useColours, useHabitPalette } from '../../theme/ThemeProvider';
import { buildGridPaths, getGridSize, type GridMarks, SQUARE_RADIUS } from './gridPaths';

export interface YearGridProps extends GridMarks {
  range: GridRange;
  squares: Squares;
  colour: string;
  width: number;
}

/** Draws any number of weeks with one path for each square state. Its parent labels it. */
export const YearGrid = memo(function YearGrid(props: YearGridProps): ReactElement {
  const { range, squares, colour, width, ...marks } = props;
  const colours = useColours();
  const { levels } = useHabitPalette(colour);
  const { statePaths, markPath } = buildGridPaths(range, squares, marks);
  const size = getGridSize(range.columnCount);
  // Indexed by SquareState.
  const fills = [colours.emptySquare, ...levels, colours.missedSquare];
  const skippedPath = statePaths[Square.Skipped];

  return (
    <Svg
      width={width}
      height={(width * size.height) / size.width}
      viewBox={`0 0 ${size.width} ${size.height}`}
      aria-hidden
    >
      {fills.map((fill, state) =>
        statePaths[state] ? (
          <Path
            key={state}
            testID={`squares-${state}`}
            d={statePaths[state]}
            fill={fill}
            stroke={fill}
            strokeWidth={2 * SQUARE_RADIUS}
            strokeLinejoin="round"
          />
        ) : null,
      )}
      {skippedPath ? (
        <Path d={skippedPath} fill={colours.skippedOutline} fillRule="evenodd" />
      ) : null}
      {markPath ? <Path d={markPath} fill={colours.text} fillRule="evenodd" /> : null}
    </Svg>
  );
});

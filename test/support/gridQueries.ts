import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { SquareState } from '../../src/domain/squares';
import { getPitch } from '../../src/shared/grid/gridPaths';
import { advanceTime } from './renderApp';

/** Presses a square of the large grid on screen. `column` and `row` start at 0. */
export async function pressSquare(column: number, row: number, columnCount = 53) {
  const grid = screen.getByTestId('pressable-grid');
  const pitch = getPitch(columnCount, StyleSheet.flatten(grid.props.style).width);
  const nativeEvent = { locationX: (column + 0.4) * pitch, locationY: (row + 0.4) * pitch };
  fireEvent(grid, 'responderGrant', { nativeEvent });
  fireEvent(grid, 'responderRelease', { nativeEvent });
  await advanceTime();
}

/** Counts the squares drawn in `state` by the only grid in `container`, the screen by default. */
export function countSquares(state: SquareState, container = screen.root) {
  const path = within(container).queryByTestId(`squares-${state}`, { includeHiddenElements: true });
  return path === null ? 0 : path.props.d.match(/M/g).length;
}

/** Counts the squares that the large grid on screen draws in `state`. */
export function countDrawnSquares(state: SquareState) {
  return countSquares(state, screen.getByTestId('pressable-grid'));
}

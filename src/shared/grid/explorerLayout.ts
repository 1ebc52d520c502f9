import { getGridSize, getPitch, GRID_PITCH } from './gridPaths';

export const MONTH_LABELS_HEIGHT = 22;
export const WEEKDAY_LABELS_WIDTH = 24;
/** The room between the minimap's squares and the window that frames them. */
export const MINIMAP_MARGIN = 3;
/** The pitch is the nearest one to this at which whole columns fill the viewport. */
const PREFERRED_PITCH = 31;

/** The sizes in dp of a minimap and of the scrolling grid below it. */
export interface ExplorerLayout {
  minimapWidth: number;
  minimapHeight: number;
  pitch: number;
  visibleColumnCount: number;
  viewportWidth: number;
  contentWidth: number;
  scrollerHeight: number;
}

export function getExplorerLayout(columnCount: number, width: number): ExplorerLayout {
  const gridSize = getGridSize(columnCount);
  const viewportWidth = width - WEEKDAY_LABELS_WIDTH;
  const visibleColumnCount = Math.round(viewportWidth / PREFERRED_PITCH);
  const pitch = getPitch(visibleColumnCount, viewportWidth);
  return {
    minimapWidth: width,
    minimapHeight: (width * gridSize.height) / gridSize.width + 2 * MINIMAP_MARGIN,
    pitch,
    visibleColumnCount,
    viewportWidth,
    contentWidth: (gridSize.width * pitch) / GRID_PITCH,
    scrollerHeight: MONTH_LABELS_HEIGHT + (gridSize.height * pitch) / GRID_PITCH,
  };
}

import { type DayIndex, DAYS_PER_WEEK } from '../../domain/calendar';
import type { GridRange } from '../../domain/gridRange';
import { Square, type Squares } from '../../domain/squares';

// Grid units. A square is drawn as a small rectangle with a wide, round-joined stroke, which
// needs a fifth of the path data that four arcs do.
export const GRID_PITCH = 50;
export const SQUARE_SIDE = 40;
export const SQUARE_RADIUS = 11;
const CORE_SIDE = SQUARE_SIDE - 2 * SQUARE_RADIUS;
const OUTLINE_WIDTH = 4;
export const DOT_RADIUS = 6;
const CORNER_MARK_SIDE = 11;
const CORNER_MARK_INSET = 7;

export interface GridMarks {
  /** The day to outline. */
  outlinedDay?: DayIndex;
  /** Days that get a corner mark. */
  noteDays?: Iterable<DayIndex>;
}

export interface GridPaths {
  /** Path data for each `SquareState`. That of `Square.Skipped` holds even-odd outlines. */
  statePaths: string[];
  /** Rescue dots, note marks and the outlined day, to fill by the even-odd rule. */
  markPath: string;
}

/** Returns the top-left corner of the square of `day`, in grid units. */
export function getSquareOrigin(range: GridRange, day: DayIndex): { x: number; y: number } {
  const offset = day - range.originDay;
  return {
    x: Math.floor(offset / DAYS_PER_WEEK) * GRID_PITCH,
    y: (offset % DAYS_PER_WEEK) * GRID_PITCH,
  };
}

function traceRoundedSquare(x: number, y: number, inset: number): string {
  const radius = SQUARE_RADIUS - inset;
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + SQUARE_RADIUS} ${y + inset}h${CORE_SIDE}${arc} ${radius} ${radius}` +
    `v${CORE_SIDE}${arc} ${-radius} ${radius}h${-CORE_SIDE}${arc} ${-radius} ${-radius}` +
    `v${-CORE_SIDE}${arc} ${radius} ${-radius}z`
  );
}

function traceOutline(x: number, y: number): string {
  return traceRoundedSquare(x, y, 0) + traceRoundedSquare(x, y, OUTLINE_WIDTH);
}

function traceCore(x: number, y: number): string {
  return `M${x + SQUARE_RADIUS} ${y + SQUARE_RADIUS}h${CORE_SIDE}v${CORE_SIDE}h${-CORE_SIDE}z`;
}

function traceDot(x: number, y: number): string {
  const arc = `a${DOT_RADIUS} ${DOT_RADIUS} 0 0 1 0`;
  const top = y + SQUARE_SIDE / 2 - DOT_RADIUS;
  return `M${x + SQUARE_SIDE / 2} ${top}${arc} ${2 * DOT_RADIUS}${arc} ${-2 * DOT_RADIUS}z`;
}

function traceCornerMark(x: number, y: number): string {
  const left = x + SQUARE_SIDE - CORNER_MARK_INSET - CORNER_MARK_SIDE;
  return `M${left} ${y + CORNER_MARK_INSET}h${CORNER_MARK_SIDE}v${CORNER_MARK_SIDE}z`;
}

export function buildGridPaths(range: GridRange, squares: Squares, marks: GridMarks): GridPaths {
  function traceDay(day: DayIndex, trace: (x: number, y: number) => string): string {
    if (day < range.firstDay || day > range.lastDay) return '';
    const { x, y } = getSquareOrigin(range, day);
    return trace(x, y);
  }

  const statePaths = Object.values(Square).map(() => '');
  squares.states.forEach((state, index) => {
    const trace = state === Square.Skipped ? traceOutline : traceCore;
    statePaths[state] += traceDay(range.firstDay + index, trace);
  });
  const markPaths = [
    ...squares.rescuedDays.map((day) => traceDay(day, traceDot)),
    ...Array.from(marks.noteDays ?? [], (day) => traceDay(day, traceCornerMark)),
    marks.outlinedDay === undefined ? '' : traceDay(marks.outlinedDay, traceOutline),
  ];
  return { statePaths, markPath: markPaths.join('') };
}

/** Returns the size of a grid in grid units. */
export function getGridSize(columnCount: number): { width: number; height: number } {
  const gap = GRID_PITCH - SQUARE_SIDE;
  return { width: columnCount * GRID_PITCH - gap, height: DAYS_PER_WEEK * GRID_PITCH - gap };
}

/** Returns the width of a column with its gap, in the units of `gridWidth`. */
export function getPitch(columnCount: number, gridWidth: number): number {
  return (GRID_PITCH * gridWidth) / getGridSize(columnCount).width;
}

/** Returns the day whose square is nearest to a point in grid units, or null outside `range`. */
export function findDayAt(range: GridRange, x: number, y: number): DayIndex | null {
  const halfGap = (GRID_PITCH - SQUARE_SIDE) / 2;
  const column = Math.floor((x + halfGap) / GRID_PITCH);
  const row = Math.floor((y + halfGap) / GRID_PITCH);
  const day = range.originDay + column * DAYS_PER_WEEK + row;
  return row >= 0 && row < DAYS_PER_WEEK && day >= range.firstDay && day <= range.lastDay
    ? day
    : null;
}

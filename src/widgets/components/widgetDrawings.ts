import { DAYS_PER_WEEK } from '../../domain/calendar';
import { Square } from '../../domain/squares';
import {
  GRID_WEEK_COUNT,
  type WidgetColours,
  type WidgetHabitColours,
} from '../../services/widgets/widgetContract';
import { GRID_PITCH, SQUARE_RADIUS, SQUARE_SIDE } from '../../shared/grid/gridPaths';
import { LOGO_COLOURS } from '../../theme/tokens';
import type { WidgetSize } from './widgetTheme';

// SVG documents for `SvgWidget`. They hold numbers and colours only, never text.

const SQUARE_TO_PITCH_RATIO = SQUARE_SIDE / GRID_PITCH;
const SQUARE_CORNER_RATIO = SQUARE_RADIUS / SQUARE_SIDE;
const OUTLINE_WIDTH = 1.5;
const RING_STROKE_RATIO = 0.1;

function wrapSvg({ width, height }: WidgetSize, shapes: string[]): string {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes.join('')}</svg>`;
}

function drawSquare(x: number, y: number, side: number, paint: string): string {
  const radius = side * SQUARE_CORNER_RATIO;
  return `<rect x="${x}" y="${y}" width="${side}" height="${side}" rx="${radius}" ${paint}/>`;
}

function getSquareFill(square: number, colours: WidgetColours, palette: WidgetHabitColours) {
  if (square === Square.Skipped) return 'none';
  if (square === Square.Missed) return colours.missedSquare;
  return palette.levels[square - Square.Level1] ?? colours.emptySquare;
}

/** Draws one week a row, filling `size`. The last square is today's, and is outlined. */
export function drawGrid(
  squares: readonly number[],
  size: WidgetSize,
  colours: WidgetColours,
  palette: WidgetHabitColours,
): string {
  const getMaxSide = (length: number, count: number) =>
    (length / (count - 1 + SQUARE_TO_PITCH_RATIO)) * SQUARE_TO_PITCH_RATIO;
  const side = Math.min(
    getMaxSide(size.width, DAYS_PER_WEEK),
    getMaxSide(size.height, GRID_WEEK_COUNT),
  );
  const columnPitch = (size.width - side) / (DAYS_PER_WEEK - 1);
  const rowPitch = (size.height - side) / (GRID_WEEK_COUNT - 1);

  const shapes = squares.map((square, index) => {
    const x = (index % DAYS_PER_WEEK) * columnPitch;
    const y = Math.floor(index / DAYS_PER_WEEK) * rowPitch;
    const fill = `fill="${getSquareFill(square, colours, palette)}"`;
    const isToday = index === squares.length - 1;
    if (!isToday && square !== Square.Skipped) return drawSquare(x, y, side, fill);
    const stroke = isToday ? colours.text : colours.skippedOutline;
    const paint = `${fill} stroke="${stroke}" stroke-width="${OUTLINE_WIDTH}"`;
    return drawSquare(x + OUTLINE_WIDTH / 2, y + OUTLINE_WIDTH / 2, side - OUTLINE_WIDTH, paint);
  });
  return wrapSvg(size, shapes);
}

/** Draws a ring that is filled clockwise from the top by `share`, from 0 to 1. */
export function drawRing(share: number, diameter: number, colours: WidgetColours): string {
  const strokeWidth = diameter * RING_STROKE_RATIO;
  const centre = diameter / 2;
  const radius = centre - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = `cx="${centre}" cy="${centre}" r="${radius}" fill="none" stroke-width="${strokeWidth}"`;
  const track = `<circle ${circle} stroke="${colours.missedSquare}"/>`;
  const arc =
    `<circle ${circle} stroke="${colours.primary}" stroke-linecap="round"` +
    ` stroke-dasharray="${share * circumference} ${circumference}"` +
    ` transform="rotate(-90 ${centre} ${centre})"/>`;
  return wrapSvg({ width: diameter, height: diameter }, share > 0 ? [track, arc] : [track]);
}

export function drawLogo(): string {
  const squares = LOGO_COLOURS.squares.map((fill, index) =>
    drawSquare(18 + (index % 3) * 23, 18 + Math.floor(index / 3) * 23, 18, `fill="${fill}"`),
  );
  const background = drawSquare(0, 0, 100, `fill="${LOGO_COLOURS.background}"`);
  return wrapSvg({ width: 100, height: 100 }, [background, ...squares]);
}

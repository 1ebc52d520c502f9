import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';
import { memoize } from 'es-toolkit';

import { type ColourScheme, COLOURS } from './tokens';

extend([accessibilityPlugin]);

/** Opaque `#RRGGBB` colours derived from one habit's colour, for use on a card. */
export interface HabitPalette {
  /** Icons, lines and full squares. */
  base: string;
  /** Squares of levels 1 to 4. */
  levels: [string, string, string, string];
  /** The background of an icon tile or an unfilled button. */
  tint: string;
  /** The filled part of the check-in button, and chart bars. */
  progress: string;
  border: string;
  /** The check-in button once the goal is met. It carries an icon in `onFill`. */
  solid: string;
  /** Text on the background, a card or `tint`. */
  text: string;
  /** A fill that carries text in `onFill`. */
  fill: string;
  onFill: string;
}

const TEXT_CONTRAST = 4.5;
const ICON_CONTRAST = 3;
/** Keeps the squares of a custom near-white or near-black colour visible. */
const SQUARE_CONTRAST = 1.8;
const LIGHTNESS_STEP = 0.02;
const ON_FILL = '#FFFFFF';

/** Returns `colour` at `opacity` over `background`, as an opaque colour. */
function blendColours(colour: string, background: string, opacity: number): string {
  const top = colord(colour).toRgb();
  const bottom = colord(background).toRgb();
  const blend = (channel: 'r' | 'g' | 'b') =>
    top[channel] * opacity + bottom[channel] * (1 - opacity);
  return colord({ r: blend('r'), g: blend('g'), b: blend('b') }).toHex();
}

/** Darkens or lightens `colour` until it reaches `minContrast` against `background`. */
function ensureContrast(colour: string, background: string, minContrast: number): string {
  const step = colord(background).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let adjusted = colour;
  while (colord(adjusted).contrast(background) < minContrast) {
    adjusted = colord(adjusted).lighten(step).toHex();
  }
  return adjusted;
}

/** Returns white where it reaches `ICON_CONTRAST` against `background`, and near-black elsewhere. */
export function getIconColour(background: string): string {
  return colord(ON_FILL).contrast(background) >= ICON_CONTRAST ? ON_FILL : COLOURS.light.text;
}

function createHabitPalette(colour: string, scheme: ColourScheme): HabitPalette {
  const { card } = COLOURS[scheme];
  const base = ensureContrast(colour, card, SQUARE_CONTRAST);
  const getShade = (opacity: number) => blendColours(base, card, opacity);
  const tint = getShade(0.13);
  return {
    base,
    levels: [getShade(0.25), getShade(0.45), getShade(0.68), base],
    tint,
    progress: getShade(0.32),
    border: getShade(0.45),
    solid: ensureContrast(base, ON_FILL, ICON_CONTRAST),
    text: ensureContrast(base, tint, TEXT_CONTRAST),
    fill: ensureContrast(base, ON_FILL, TEXT_CONTRAST),
    onFill: ON_FILL,
  };
}

const PALETTE_GETTERS = {
  light: memoize((colour: string) => createHabitPalette(colour, 'light')),
  dark: memoize((colour: string) => createHabitPalette(colour, 'dark')),
};

export function getHabitPalette(colour: string, scheme: ColourScheme): HabitPalette {
  return PALETTE_GETTERS[scheme](colour);
}

import { colord } from 'colord';

import { getHabitPalette, getIconColour } from '../habitPalette';
import { COLOURS, SWATCHES } from '../tokens';

const HABIT_COLOURS = [...Object.values(SWATCHES), '#FFFFFF', '#000000', '#FFFF00'];

function getLowestContrast(colour, backgrounds) {
  return Math.min(...backgrounds.map((background) => colord(colour).contrast(background)));
}

test.each(HABIT_COLOURS)('the check mark on swatch %s reaches 3:1', (colour) => {
  expect(getLowestContrast(getIconColour(colour), [colour])).toBeGreaterThanOrEqual(3);
});

describe.each(['light', 'dark'] as const)('in the %s theme', (scheme) => {
  const colours = COLOURS[scheme];
  const surfaces = [colours.background, colours.card];

  test.each(HABIT_COLOURS)('text in habit colour %s reaches 4.5:1', (colour) => {
    const { text, tint } = getHabitPalette(colour, scheme);
    expect(getLowestContrast(text, [...surfaces, tint])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(HABIT_COLOURS)('text on a fill of habit colour %s reaches 4.5:1', (colour) => {
    const { fill, onFill } = getHabitPalette(colour, scheme);
    expect(getLowestContrast(onFill, [fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(HABIT_COLOURS)('the check-in label over habit colour %s reaches 4.5:1', (colour) => {
    const { tint, progress } = getHabitPalette(colour, scheme);
    expect(getLowestContrast(colours.text, [tint, progress])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(HABIT_COLOURS)('the icon on a met goal in habit colour %s reaches 3:1', (colour) => {
    const { solid, onFill } = getHabitPalette(colour, scheme);
    expect(getLowestContrast(onFill, [solid])).toBeGreaterThanOrEqual(3);
  });

  test.each([
    ['onPrimary', 'primary'],
    ['text', 'raisedFill'],
    ['inverseText', 'inverseFill'],
    ['inverseAccentText', 'inverseFill'],
    ['secondaryText', 'accentFill'],
    ['secondaryText', 'warningFill'],
    ['secondaryText', 'dangerFill'],
  ])('%s reaches 4.5:1 on %s', (text, fill) => {
    expect(getLowestContrast(colours[text], [colours[fill]])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([
    ['text', 'subtleFill'],
    ['secondaryText', 'subtleFill'],
    ['placeholderText', 'card'],
    ['accentText', 'accentFill'],
    ['dangerText', 'dangerFill'],
    ['warningText', 'warningFill'],
  ])('%s reaches 4.5:1 on every surface and on %s', (text, fill) => {
    const backgrounds = [...surfaces, colours[fill]];
    expect(getLowestContrast(colours[text], backgrounds)).toBeGreaterThanOrEqual(4.5);
  });
});

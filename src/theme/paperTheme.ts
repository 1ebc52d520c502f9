import { mapValues } from 'es-toolkit';
import type { MD3Theme } from 'react-native-paper';
import { configureFonts } from 'react-native-paper';

import { type ColourScheme, COLOURS, FONTS } from './tokens';

/**
 * Sets every Material colour and font, so that none of Paper's defaults shows. Paper's Babel plugin
 * has no mapping for `MD3LightTheme` or `MD3DarkTheme`, so importing either bundles all of Paper.
 */
export function createPaperTheme(scheme: ColourScheme): MD3Theme {
  const colours = COLOURS[scheme];
  const fonts = mapValues(configureFonts(), (font) => ({
    ...font,
    fontFamily: font.fontWeight === '500' ? FONTS.medium : FONTS.regular,
    fontWeight: 'normal',
  }));
  return {
    version: 3,
    isV3: true,
    dark: scheme === 'dark',
    mode: 'adaptive',
    roundness: 4,
    animation: { scale: 1 },
    fonts: fonts as MD3Theme['fonts'],
    colors: {
      // Paper uses `primary` for text too, so it takes the accent that is readable on a card.
      primary: colours.accentText,
      onPrimary: colours.card,
      primaryContainer: colours.accentFill,
      onPrimaryContainer: colours.accentText,
      secondary: colours.accentText,
      onSecondary: colours.card,
      secondaryContainer: colours.accentFill,
      onSecondaryContainer: colours.accentText,
      tertiary: colours.accentText,
      onTertiary: colours.card,
      tertiaryContainer: colours.accentFill,
      onTertiaryContainer: colours.accentText,
      error: colours.dangerText,
      onError: colours.card,
      errorContainer: colours.dangerFill,
      onErrorContainer: colours.dangerText,
      background: colours.background,
      onBackground: colours.text,
      surface: colours.card,
      onSurface: colours.text,
      surfaceVariant: colours.subtleFill,
      onSurfaceVariant: colours.secondaryText,
      surfaceDisabled: colours.subtleFill,
      onSurfaceDisabled: colours.skippedOutline,
      outline: colours.skippedOutline,
      outlineVariant: colours.border,
      inverseSurface: colours.inverseFill,
      inverseOnSurface: colours.inverseText,
      inversePrimary: colours.inverseAccentText,
      shadow: colours.onPrimary,
      scrim: colours.onPrimary,
      backdrop: colours.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colours.card,
        level2: colours.card,
        level3: colours.card,
        level4: colours.card,
        level5: colours.card,
      },
    },
  };
}

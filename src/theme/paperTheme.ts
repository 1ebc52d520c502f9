import { mapValues } from 'es-toolkit';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type ColourScheme, COLOURS, FONTS } from './tokens';

/** Sets every Material colour and font, so that none of Paper's defaults shows. */
export function createPaperTheme(scheme: ColourScheme): MD3Theme {
  const colours = COLOURS[scheme];
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const fonts = mapValues(baseTheme.fonts, (font) => ({
    ...font,
    fontFamily: font.fontWeight === '500' ? FONTS.medium : FONTS.regular,
    fontWeight: 'normal',
  }));
  return {
    ...baseTheme,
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
        ...mapValues(baseTheme.colors.elevation, () => colours.card),
        level0: 'transparent',
      },
    },
  };
}

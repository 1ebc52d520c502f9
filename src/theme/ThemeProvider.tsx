import { mapValues } from 'es-toolkit';
import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { getHabitPalette, type HabitPalette } from './habitPalette';
import { createPaperTheme } from './paperTheme';
import { type Colours, type ColourScheme, COLOURS } from './tokens';

const SchemeContext = createContext<ColourScheme>('light');

interface ThemeProviderProps {
  scheme: ColourScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </SchemeContext>
  );
}

export function useColourScheme(): ColourScheme {
  return use(SchemeContext);
}

export function useColours(): Colours {
  return COLOURS[useColourScheme()];
}

export function useHabitPalette(colour: string): HabitPalette {
  return getHabitPalette(colour, useColourScheme());
}

/** Builds the styles once for each scheme, and returns a hook that picks the current ones. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colours: Colours) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByScheme = mapValues(COLOURS, (colours) => StyleSheet.create(createStyles(colours)));
  return function useStyles() {
    return stylesByScheme[useColourScheme()];
  };
}

import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LocalizationContext } from '../i18n/LocalizationContext';
import { AppContext, type AppContextValue } from '../store/AppContext';
import { ThemeProvider } from '../theme/ThemeProvider';

interface AppProvidersProps {
  context: AppContextValue;
  children: ReactNode;
}

/** Provides the store, the language, the theme and the safe area to a React root. */
export function AppProviders({ context, children }: AppProvidersProps): ReactElement {
  const localization = useStore(context.store, (state) => state.localization);
  const appearance = useStore(context.store, (state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <AppContext value={context}>
      <LocalizationContext value={localization}>
        <SafeAreaProvider>
          <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
            {children}
          </ThemeProvider>
        </SafeAreaProvider>
      </LocalizationContext>
    </AppContext>
  );
}

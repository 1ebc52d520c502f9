import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { Appearance } from 'react-native';

import { useAppStore, useServices } from '../store/AppContext';
import { useColours, useColourScheme } from '../theme/ThemeProvider';

/** Matches the status bar, the keyboard, system dialogs and the window to the app's theme. */
export function SystemAppearance(): ReactElement {
  const appearance = useAppStore((state) => state.settings.appearance);
  const scheme = useColourScheme();
  const { background } = useColours();
  const { reportError } = useServices();

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  useEffect(() => {
    setBackgroundColorAsync(background).catch(reportError);
  }, [background, reportError]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}

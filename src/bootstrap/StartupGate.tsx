import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { ICON_FONT } from '../shared/components/Icon';
import { useAppStore } from '../store/AppContext';
import { StartupFailureScreen } from './FailureScreens';

const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...ICON_FONT };

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const startup = useAppStore((state) => state.startup);
  const startApp = useAppStore((state) => state.startApp);
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const isLoading = startup.status === 'loading' || (!hasFonts && fontError === null);

  useEffect(() => {
    void startApp();
  }, [startApp]);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.status === 'failed') {
    return <StartupFailureScreen cause={startup.cause} onRetry={startApp} />;
  }
  return children;
}

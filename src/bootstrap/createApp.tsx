import { createNavigationContainerRef } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppLockGate } from '../features/app-lock';
import type { Services } from '../services/services';
import type { NavigationRef, RouteParams } from '../shared/navigation/routes';
import type { AppContextValue } from '../store/AppContext';
import { createAppStore } from '../store/createAppStore';
import { AppProviders } from './AppProviders';
import { CrashScreen } from './FailureScreens';
import { RootNavigator } from './RootNavigator';
import { StartupGate } from './StartupGate';
import { SystemAppearance } from './SystemAppearance';

export interface App extends AppContextValue {
  Root: ComponentType;
  navigationRef: NavigationRef;
}

export function createApp(services: Services): App {
  const context = { services, store: createAppStore(services) };
  const navigationRef = createNavigationContainerRef<RouteParams>();
  // Queries read SQLite and the platform's store, so they must run offline too.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });
  preventAutoHideAsync().catch(services.reportError);

  function Root() {
    return (
      <GestureHandlerRootView>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <AppProviders context={context}>
              <SystemAppearance />
              <StartupGate>
                <AppLockGate>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <RootNavigator navigationRef={navigationRef} />
                  </ErrorBoundary>
                </AppLockGate>
              </StartupGate>
            </AppProviders>
          </QueryClientProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    );
  }

  return { ...context, Root, navigationRef };
}

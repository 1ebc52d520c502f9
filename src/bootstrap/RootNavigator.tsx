import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { NavigationRef, RouteParams } from '../shared/navigation/routes';
import { useAppStore } from '../store/AppContext';
import { useColours, useColourScheme } from '../theme/ThemeProvider';
import { FEATURE_ROUTES } from './featureRoutes';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';
import { useNotificationDestination } from './useNotificationDestination';

const Stack = createNativeStackNavigator<RouteParams>();

// No route is a native modal: those would lie above the app lock and Paper's dialogs.
const PRESENTATIONS = {
  push: {},
  modal: { animation: 'slide_from_bottom', animationDuration: 300, gestureEnabled: false },
  sheet: {
    presentation: 'containedTransparentModal',
    animation: 'fade',
    animationDuration: 150,
    contentStyle: { backgroundColor: 'transparent' },
  },
} satisfies Record<string, NativeStackNavigationOptions>;

/** iOS does not apply Reduce Motion to `slide_from_bottom`. */
const REDUCED_MOTION_PRESENTATIONS = {
  ...PRESENTATIONS,
  modal: { ...PRESENTATIONS.modal, animation: 'fade' },
} satisfies Record<string, NativeStackNavigationOptions>;

/** Widgets open `yeartile://habit/<id>`. No link reaches any other screen. */
const LINKING: LinkingOptions<RouteParams> = {
  prefixes: ['yeartile://'],
  filter: (url) => /^yeartile:\/\/habit\/[\w-]+$/.test(url),
  config: { initialRouteName: 'Tabs', screens: { Tabs: '', HabitDetail: 'habit/:habitId' } },
};

function useNavigationTheme(): Theme {
  const { accentText, background, card, text, border } = useColours();
  return {
    ...DefaultTheme,
    dark: useColourScheme() === 'dark',
    colors: { primary: accentText, notification: accentText, background, card, text, border },
  };
}

/** The launch gate: the entitlement decides which routes exist. */
export function RootNavigator({ navigationRef }: { navigationRef: NavigationRef }): ReactElement {
  const isEntitled = useAppStore((state) => state.isEntitled);
  const theme = useNavigationTheme();
  const presentations = useReducedMotion() ? REDUCED_MOTION_PRESENTATIONS : PRESENTATIONS;
  const [isReady, setIsReady] = useState(false);
  useNotificationDestination(navigationRef, isReady && isEntitled);
  const userAccess = isEntitled ? 'entitled' : 'unentitled';
  const routes = FEATURE_ROUTES.filter(
    ({ access = 'entitled' }) => access === 'everyone' || access === userAccess,
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={theme}
      linking={LINKING}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={isEntitled ? 'Tabs' : 'Paywall'}
        screenOptions={{ headerShown: false }}
      >
        {isEntitled && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {routes.map(({ name, component, presentation = 'push' }) => (
          <Stack.Screen
            key={name}
            name={name}
            // Closes a route that everyone can open when the gate opens or closes under it.
            navigationKey={userAccess}
            component={component as ComponentType<object>}
            options={presentations[presentation]}
            layout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

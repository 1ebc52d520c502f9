import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { OverviewScreen } from '../features/overview';
import { SettingsScreen } from '../features/settings';
import { TodayScreen } from '../features/today';
import { useLocalization } from '../i18n/LocalizationContext';
import { Icon } from '../shared/components/Icon';
import type { TabParams } from '../shared/navigation/routes';
import { useColours } from '../theme/ThemeProvider';
import { FONTS, RAIL_MIN_WINDOW_WIDTH, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { ScreenLayout } from './ScreenLayout';

const Tabs = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'Today', labelKey: 'today', icon: 'check-circle', component: TodayScreen },
  { name: 'Overview', labelKey: 'overview', icon: 'view-grid', component: OverviewScreen },
  { name: 'Settings', labelKey: 'settings', icon: 'cog', component: SettingsScreen },
] as const;

const TAB_BAR_HEIGHT = 58;
const RAIL_WIDTH = 96;

/** Tells a tab's screen that the tab bar or the rail already covers one edge. */
function TabSafeArea({ hasRail, children }: { hasRail: boolean; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const tabInsets = useMemo(
    () => (hasRail ? { ...insets, left: 0 } : { ...insets, bottom: 0 }),
    [hasRail, insets],
  );
  const tabFrame = useMemo(
    () => (hasRail ? { ...frame, width: frame.width - RAIL_WIDTH - insets.left } : frame),
    [hasRail, frame, insets],
  );
  return (
    <SafeAreaFrameContext value={tabFrame}>
      <SafeAreaInsetsContext value={tabInsets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useLocalization();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const hasRail = useWindowDimensions().width >= RAIL_MIN_WINDOW_WIDTH;
  const railWidth = RAIL_WIDTH + insets.left;

  return (
    <Tabs.Navigator
      screenLayout={({ children }) => (
        <TabSafeArea hasRail={hasRail}>
          <ScreenLayout>{children}</ScreenLayout>
        </TabSafeArea>
      )}
      screenOptions={{
        headerShown: false,
        // A tab that is out of sight does not re-render on a check-in.
        freezeOnBlur: true,
        tabBarPosition: hasRail ? 'left' : 'bottom',
        tabBarVariant: hasRail ? 'material' : 'uikit',
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colours.accentText,
        tabBarInactiveTintColor: colours.secondaryText,
        tabBarLabelStyle: { ...TYPOGRAPHY.small, fontFamily: FONTS.medium, fontWeight: 'normal' },
        tabBarStyle: hasRail
          ? {
              width: railWidth,
              minWidth: railWidth,
              paddingStart: insets.left + SPACING.xs,
              paddingEnd: SPACING.xs,
            }
          : {
              height: TAB_BAR_HEIGHT + Math.max(insets.bottom, SPACING.xs),
              paddingTop: SPACING.xs,
              elevation: 0,
            },
      }}
    >
      {TABS.map(({ name, labelKey, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarAccessibilityLabel: t(`common.tabs.${labelKey}`),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} colour={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

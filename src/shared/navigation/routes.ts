import type {
  NavigationContainerRefWithCurrent,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { DayIndex } from '../../domain/calendar';
import type { HabitDraft } from '../../domain/records';

export type TabParams = Record<'Today' | 'Overview' | 'Settings', undefined>;

interface HabitParams {
  habitId: string;
}

export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  HabitDetail: HabitParams;
  Statistics: HabitParams;
  NoteSearch: HabitParams;
  /** Without `year`, the past 53 weeks. */
  ShareYear: HabitParams & { year?: number };
  /** `focusValue` makes it the exact-value entry that a long press opens. */
  DaySheet: HabitParams & { day: DayIndex; focusValue?: boolean };
  OverviewDay: { day: DayIndex };
  /** Without `habitId`, creates a habit, starting from `draft`. */
  HabitEditor: Partial<HabitParams> & { draft?: Partial<HabitDraft> };
  /** Without `habitId`, pauses every habit. */
  Pause: Partial<HabitParams>;
  Timer: HabitParams;
  /** With `safetyBackupName`, restores that safety backup instead of a chosen file. */
  Import: { safetyBackupName: string } | undefined;
} & Record<
  | 'Appearance'
  | 'AppLock'
  | 'DayStart'
  | 'Export'
  | 'ManageHabits'
  | 'NotificationSettings'
  | 'Paywall'
  | 'Plan'
  | 'Privacy'
  | 'RecentlyDeleted'
  | 'SafetyBackups'
  | 'Sync'
  | 'Terms'
  | 'WeekStart',
  undefined
>;

export type RouteName = keyof RouteParams;

export type NavigationRef = NavigationContainerRefWithCurrent<RouteParams>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

/** A screen that a feature adds to the root stack. */
export type FeatureRoute = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** `push` by default. A `sheet` route renders the `Sheet` component. */
    presentation?: 'push' | 'modal' | 'sheet';
    /** Who can open it: `entitled` by default. */
    access?: 'entitled' | 'unentitled' | 'everyone';
  };
}[RouteName];

declare global {
  // React Navigation reads the types of useNavigation from this namespace and interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}

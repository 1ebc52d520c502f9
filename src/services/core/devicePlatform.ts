import NetInfo from '@react-native-community/netinfo';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';

import type { Weekday } from '../../domain/calendar';
import type { DeviceLocale } from '../../i18n/localization';
import type { AppLifecycle, Clock, LifecycleStatus, NetworkStatus } from './platform';

export function createDeviceClock(): Clock {
  return {
    getNow: () => Date.now(),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}

export function getDeviceLocale(): DeviceLocale {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization counts from 1 for Sunday.
    firstWeekday: ((firstWeekday ?? 2) - 1) as Weekday,
  };
}

function toLifecycleStatus(status: AppStateStatus): LifecycleStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createDeviceLifecycle(): AppLifecycle {
  return {
    getStatus: () => toLifecycleStatus(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toLifecycleStatus(status)),
      );
      return () => subscription.remove();
    },
  };
}

export function createDeviceNetwork(): NetworkStatus {
  // NetInfo's reachability check would send requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

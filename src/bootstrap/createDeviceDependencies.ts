import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { openExpoConnection } from '../db/openExpoConnection';
import {
  createDeviceClock,
  createDeviceLifecycle,
  getDeviceLocale,
} from '../services/core/devicePlatform';
import type { AppDependencies } from '../services/services';

type DeviceDependencies = Pick<
  AppDependencies,
  | 'platform'
  | 'openConnection'
  | 'createId'
  | 'getDeviceLocale'
  | 'reportError'
  | 'clock'
  | 'lifecycle'
>;

/** The dependencies that need no store, account or server. */
export function createDeviceDependencies(): DeviceDependencies {
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    openConnection: () => openExpoConnection('yeartile.db'),
    createId: randomUUID,
    getDeviceLocale,
    reportError: (error) => console.error(error),
    clock: createDeviceClock(),
    lifecycle: createDeviceLifecycle(),
  };
}

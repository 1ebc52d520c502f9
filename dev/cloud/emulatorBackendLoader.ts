import { Platform } from 'react-native';

import type { LoadCloudBackend } from '../../src/services/sync/cloudBackend';
import type { EmulatorAddress } from './emulatorBackend';

async function loadPersistence() {
  if (Platform.OS === 'web') return (await import('firebase/auth')).browserLocalPersistence;
  const persistenceModule = await import('../../src/services/sync/firebase/devicePersistence');
  return persistenceModule.createDevicePersistence();
}

/** Connects to the emulators on first use, with a session that survives a reload. */
export function createEmulatorBackendLoader(address: EmulatorAddress): LoadCloudBackend {
  return async () => {
    const { createEmulatorBackend } = await import('./emulatorBackend');
    return createEmulatorBackend({ ...address, persistence: await loadPersistence() }).backend;
  };
}

import { type FirebaseOptions, initializeApp } from 'firebase/app';

import type { CloudBackend } from '../cloudBackend';
import { createDevicePersistence } from './devicePersistence';
import { createFirebaseBackend } from './firebaseBackend';
import { createFirebaseClients } from './firebaseClients';

export function createDeviceBackend(options: FirebaseOptions): CloudBackend {
  const clients = createFirebaseClients(initializeApp(options), createDevicePersistence());
  return createFirebaseBackend(clients);
}

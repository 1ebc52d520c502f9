import { type FirebaseApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { CloudBackend } from '../../src/services/sync/cloudBackend';
import { createFirebaseBackend } from '../../src/services/sync/firebase/firebaseBackend';
import { createFirebaseClients } from '../../src/services/sync/firebase/firebaseClients';
import { EMULATOR_PROJECT_ID, getEmulatorPorts } from './emulatorAddresses';

export interface EmulatorAddress {
  host: string;
  basePort: number;
}

interface EmulatorBackendOptions extends EmulatorAddress {
  persistence: Persistence;
  /** Separates the sessions of several clients in one process. */
  appName?: string;
}

/** Returns the production backend, connected to the emulators, and the app that owns it. */
export function createEmulatorBackend(options: EmulatorBackendOptions): {
  app: FirebaseApp;
  backend: CloudBackend;
} {
  const { host, basePort, persistence, appName } = options;
  const ports = getEmulatorPorts(basePort);
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, appName);
  const clients = createFirebaseClients(app, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  connectLiteEmulator(clients.liteFirestore, host, ports.firestore);
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  return { app, backend: createFirebaseBackend(clients) };
}

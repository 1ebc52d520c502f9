import { randomUUID } from 'node:crypto';

import { deleteApp, type FirebaseApp, setLogLevel } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { EMULATOR_HOST, getTestBasePort } from '../../dev/cloud/emulatorAddresses';
import { createEmulatorBackend } from '../../dev/cloud/emulatorBackend';

/** Returns a function that connects one more client. The clients close after the test file. */
export function setUpEmulatorBackends() {
  const apps: FirebaseApp[] = [];

  // The SDK logs each refused write.
  beforeAll(() => setLogLevel('silent'));
  afterAll(() => Promise.all(apps.map(deleteApp)));

  return () => {
    const { app, backend } = createEmulatorBackend({
      host: EMULATOR_HOST,
      basePort: getTestBasePort(),
      persistence: inMemoryPersistence,
      appName: randomUUID(),
    });
    apps.push(app);
    return backend;
  };
}

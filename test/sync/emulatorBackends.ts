import { randomUUID } from 'node:crypto';

import { deleteApp, type FirebaseApp, setLogLevel } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { EMULATOR_HOST, getTestBasePort } from '../../dev/cloud/emulatorAddresses';
import { createEmulatorBackend } from '../../dev/cloud/emulatorBackend';

/** Returns a function that connects one more client. Reusing an `appName` restarts that client. */
export function setUpEmulatorBackends() {
  const appsByName = new Map<string, FirebaseApp>();

  // The SDK logs each refused write.
  beforeAll(() => setLogLevel('silent'));
  afterAll(() => Promise.all([...appsByName.values()].map(deleteApp)));

  return (appName: string = randomUUID()) => {
    const previousApp = appsByName.get(appName);
    if (previousApp !== undefined) void deleteApp(previousApp);
    const { app, backend } = createEmulatorBackend({
      host: EMULATOR_HOST,
      basePort: getTestBasePort(),
      persistence: inMemoryPersistence,
      appName,
    });
    appsByName.set(appName, app);
    return backend;
  };
}

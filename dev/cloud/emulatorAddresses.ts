// The dev app imports this file, so it imports nothing from Node.

export { FUNCTIONS_REGION } from '../../src/domain/cloudContract';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from any real project. */
export const EMULATOR_PROJECT_ID = 'demo-yeartile';
export const EMULATOR_HOST = '127.0.0.1';

export const DEV_BASE_PORT = 9400;
const TEST_BASE_PORT = 9500;

export type EmulatorPorts = Record<
  | 'auth'
  | 'firestore'
  | 'functions'
  | 'firestoreWebsocket'
  | 'hub'
  | 'logging'
  | 'eventarc'
  | 'tasks',
  number
>;

/** One instance of the emulators uses the eight ports from `basePort`. */
export function getEmulatorPorts(basePort: number): EmulatorPorts {
  return {
    auth: basePort,
    firestore: basePort + 1,
    functions: basePort + 2,
    firestoreWebsocket: basePort + 3,
    hub: basePort + 4,
    logging: basePort + 5,
    eventarc: basePort + 6,
    tasks: basePort + 7,
  };
}

/** The base port of the emulators that tests use. */
export function getTestBasePort(): number {
  return Number(process.env.YEARTILE_EMULATOR_BASE_PORT ?? TEST_BASE_PORT);
}

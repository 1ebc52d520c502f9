import path from 'node:path';

export const ROOT_DIRECTORY: string = path.resolve(__dirname, '../..');

/** Lets the Expo CLI run with no network and no account. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
} as const;

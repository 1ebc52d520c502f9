import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { omit } from 'es-toolkit';

import { EMULATOR_PROJECT_ID } from '../../dev/cloud/emulatorAddresses';
import { TEST_LOGIN_PREFIX } from '../../dev/functions/testTokens';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '../../dev/scripts/environment';

const WORK_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/release-check');
const OUTPUT_DIRECTORY = path.join(WORK_DIRECTORY, 'export');
const EXPORT_TIMEOUT_MILLISECONDS = 900_000;
const MAX_BYTECODE_BYTES = 7_000_000;

const SETTINGS = {
  APPLE_TEAM_ID: 'EXAMPLE000',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'example',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'example',
  EXPO_PUBLIC_CLOUDKIT_API_TOKEN: 'example',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'example',
};

function runExpo(commandArguments, settings) {
  const environment = omit(process.env, ['NODE_ENV', 'JEST_WORKER_ID', 'APP_VARIANT']);
  return execFileSync('npx', ['expo', ...commandArguments], {
    cwd: ROOT_DIRECTORY,
    // Metro caches inlined settings in TMPDIR. A real build must never reuse these examples.
    env: {
      ...environment,
      ...EXPO_ENVIRONMENT,
      ...settings,
      EXPO_NO_DOTENV: '1',
      TMPDIR: WORK_DIRECTORY,
    },
    stdio: 'pipe',
  });
}

function readOutput(fileName) {
  return readFileSync(path.join(OUTPUT_DIRECTORY, fileName));
}

function readMetadata(platform) {
  return JSON.parse(readOutput('metadata.json').toString()).fileMetadata[platform];
}

beforeAll(() => {
  mkdirSync(WORK_DIRECTORY, { recursive: true });
  runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], SETTINGS);
}, EXPORT_TIMEOUT_MILLISECONDS);

test('a production build names the setting that it lacks', () => {
  const settings = { ...SETTINGS, EXPO_PUBLIC_FIREBASE_API_KEY: '' };
  expect(() => runExpo(['config'], settings)).toThrow('needs EXPO_PUBLIC_FIREBASE_API_KEY.');
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const readBytecode = () => readOutput(readMetadata(platform).bundle);

  test('is built from the production directories only', () => {
    const { sources } = JSON.parse(readOutput(`${readMetadata(platform).bundle}.map`).toString());
    const topDirectories = sources.flatMap((source) => /^\/?([\w-]+)\/./.exec(source)?.[1] ?? []);
    expect(new Set(topDirectories)).toEqual(new Set(['modules', 'node_modules', 'src']));
  });

  test.each([TEST_LOGIN_PREFIX, EMULATOR_PROJECT_ID, 'EMULATOR_HOST', 'yeartileDev'])(
    'does not contain "%s"',
    (text) => {
      expect(readBytecode().includes(text)).toBe(false);
    },
  );

  test('is under 7 MB of bytecode', () => {
    expect(readBytecode().length).toBeLessThan(MAX_BYTECODE_BYTES);
  });

  test('ships three text fonts and one icon font', () => {
    expect(readMetadata(platform).assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(4);
  });
});

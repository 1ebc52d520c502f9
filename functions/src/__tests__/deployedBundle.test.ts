import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EMULATOR_HOST, EMULATOR_PROJECT_ID } from '../../../dev/cloud/emulatorAddresses';
import { TEST_LOGIN_PREFIX } from '../../../dev/functions/testTokens';
import { bundleFunctions } from '../../scripts/bundleFunctions';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'yeartile-bundle-'));
const bundleFile = path.join(outputDirectory, 'index.js');
let bundle: string;

beforeAll(async () => {
  await bundleFunctions(path.join(ROOT_DIRECTORY, 'functions/src/index.ts'), bundleFile);
  bundle = readFileSync(bundleFile, 'utf8');
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

it.each([
  TEST_LOGIN_PREFIX,
  EMULATOR_PROJECT_ID,
  EMULATOR_HOST,
  'fakeVerifiers',
  'EMULATOR',
  'XCODE',
  'LOCAL_TESTING',
])('does not contain %s', (text) => {
  expect(bundle.includes(text)).toBe(false);
});

it('contains no module from dev/ or a test directory', () => {
  // esbuild precedes each module with a comment that holds its path.
  const modulePaths = bundle.match(/^\/\/ \S+\.ts$/gm) ?? [];
  expect(modulePaths).not.toEqual([]);
  expect(modulePaths.filter((line) => /[ /](dev|test|__tests__)\//.test(line))).toEqual([]);
});

it('loads without settings and exports the four functions', () => {
  const script = 'console.log(JSON.stringify(Object.keys(require(process.argv[1]))))';
  const NODE_PATH = path.join(ROOT_DIRECTORY, 'node_modules');
  const output = execFileSync(process.execPath, ['--eval', script, bundleFile], {
    env: { NODE_PATH, METADATA_SERVER_DETECTION: 'none' },
    encoding: 'utf8',
  });

  expect(JSON.parse(output).sort()).toEqual([
    'deleteAccount',
    'linkCloudIdentity',
    'purgeDeletedRecords',
    'verifyPurchase',
  ]);
});

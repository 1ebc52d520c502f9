import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEV_BASE_PORT, EMULATOR_HOST } from '../cloud/emulatorAddresses';
import { type Emulators, startEmulators } from './emulators';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment';
import { listMissingEmulatorPrerequisites } from './prerequisites';
import { runCommand, runScript } from './runCommand';

const { values: options } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    port: { type: 'string', default: '8081' },
  },
});

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((item) => item?.family === 'IPv4' && !item.internal)?.address;
  if (address === undefined) {
    throw new Error('--lan needs a network interface with an IPv4 address.');
  }
  return address;
}

async function startEmulatorsIfInstalled(): Promise<Emulators | null> {
  const missingPrerequisites = listMissingEmulatorPrerequisites();
  if (missingPrerequisites.length > 0) {
    console.log(`Running with "Sync off". Sync needs ${missingPrerequisites.join(' and ')}.`);
    return null;
  }
  console.log('Starting the Firebase emulators, which takes about half a minute…');
  return startEmulators({
    basePort: DEV_BASE_PORT,
    host: options.lan ? '0.0.0.0' : EMULATOR_HOST,
    dataDirectory: path.join(ROOT_DIRECTORY, '.emulators'),
  });
}

runScript(async () => {
  const host = options.lan ? findLanAddress() : EMULATOR_HOST;
  const emulators = await startEmulatorsIfInstalled();
  console.log(
    `\nBrowser preview: http://localhost:${options.port} (the first load takes a minute)`,
  );
  console.log('Phone or simulator: open the build from `npm run ios` or `npm run android`.\n');
  try {
    const hostOption = options.lan ? '--lan' : '--localhost';
    return await runCommand(
      ['expo', 'start', 'dev', '--dev-client', hostOption, '--port', options.port],
      {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_EMULATOR_HOST: emulators === null ? undefined : host,
      },
    );
  } finally {
    await emulators?.stop();
  }
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { EMULATOR_HOST, getTestBasePort } from '../cloud/emulatorAddresses';
import { startEmulators } from './emulators';

/** Runs a command while the test emulators are up, and resolves to its exit code. */
async function runWithEmulators([command, ...commandArguments]: string[]): Promise<number> {
  if (command === undefined) throw new Error('Usage: tsx dev/scripts/withEmulators.ts COMMAND...');

  const emulators = await startEmulators({ basePort: getTestBasePort(), host: EMULATOR_HOST });
  try {
    const [exitCode] = await once(spawn(command, commandArguments, { stdio: 'inherit' }), 'exit');
    return exitCode ?? 1;
  } finally {
    await emulators.stop();
  }
}

runWithEmulators(process.argv.slice(2)).then(
  (exitCode) => {
    process.exitCode = exitCode;
  },
  (error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  },
);

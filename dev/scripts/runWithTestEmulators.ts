import { EMULATOR_HOST, getTestBasePort } from '../cloud/emulatorAddresses';
import { startEmulators } from './emulators';
import { runCommand } from './runCommand';

/** Runs `command` while the test emulators are up, and resolves to its exit code. */
export async function runWithTestEmulators(command: string[]): Promise<number> {
  const emulators = await startEmulators({ basePort: getTestBasePort(), host: EMULATOR_HOST });
  try {
    return await runCommand(command);
  } finally {
    await emulators.stop();
  }
}

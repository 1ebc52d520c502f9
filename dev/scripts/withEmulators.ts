import { runScript } from './runCommand';
import { runWithTestEmulators } from './runWithTestEmulators';

runScript(async () => {
  const command = process.argv.slice(2);
  if (command.length === 0) throw new Error('Usage: tsx dev/scripts/withEmulators.ts COMMAND...');
  return runWithTestEmulators(command);
});

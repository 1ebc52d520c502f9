import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './environment';

/** Runs a command in the repository's root on this terminal, and resolves to its exit code. */
export async function runCommand(
  [command = '', ...commandArguments]: string[],
  environment: Record<string, string | undefined> = {},
): Promise<number> {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  const stopChild = () => child.kill();
  process.once('SIGTERM', stopChild);
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  process.off('SIGTERM', stopChild);
  return exitCode ?? 1;
}

/** Runs a script's main function, and exits with the code that it resolves to. */
export function runScript(runMain: () => Promise<number>): void {
  runMain().then(
    (exitCode) => {
      process.exitCode = exitCode;
    },
    (error: unknown) => {
      console.error(error);
      process.exitCode = 1;
    },
  );
}

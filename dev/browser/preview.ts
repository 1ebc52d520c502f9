import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';
import which from 'which';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '../scripts/environment';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string | undefined {
  const paths = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  return process.env.CHROMIUM_PATH ?? paths.find((found) => found !== null);
}

/** Builds the dev entry for the browser in production mode, without a Firebase connection. */
export function buildPreview(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves the last `buildPreview` on a free loopback port. */
export async function servePreview(): Promise<{ url: string; stop(): void }> {
  const server = createServer(
    sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true, dotfiles: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}

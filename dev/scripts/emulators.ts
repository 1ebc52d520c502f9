import { spawn, type ChildProcess } from 'node:child_process';
import { mkdir, open, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import which from 'which';

import {
  EMULATOR_HOST,
  EMULATOR_PROJECT_ID,
  FUNCTIONS_REGION,
  getEmulatorPorts,
} from '../cloud/emulatorAddresses';
import { createEmulatorProject } from './emulatorProject';

const START_TIMEOUT_SECONDS = 240;
const STOP_TIMEOUT_MILLISECONDS = 60_000;
const POLL_INTERVAL_MILLISECONDS = 250;
const CALLABLE_NAMES = ['linkCloudIdentity', 'verifyPurchase', 'deleteAccount'];
const LOG_FILE_NAME = 'emulators.log';

export interface EmulatorOptions {
  basePort: number;
  /** The address to bind. */
  host: string;
  /** Data is imported from this directory at start and exported to it by `stop`. */
  dataDirectory?: string;
}

export interface Emulators {
  stop(): Promise<void>;
}

/**
 * Starts the Auth, Firestore and Functions emulators, and resolves once every callable answers.
 * They stop at `stop()`, or when this process exits or receives SIGINT, SIGTERM or SIGHUP.
 */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const command = await which('firebase', { nothrow: true });
  if (command === null) {
    throw new Error('The command "firebase" is not on PATH. Install the Firebase CLI and Java.');
  }
  const ports = getEmulatorPorts(options.basePort);
  const projectDirectory = await createEmulatorProject(options.host, ports);
  const cli = await spawnCli(command, projectDirectory, options.dataDirectory);
  const stop = manageShutdown(cli, projectDirectory);

  const logFile = path.join(projectDirectory, LOG_FILE_NAME);
  try {
    await waitUntilReady(cli, logFile);
    await warmUpCallables(options.host, ports.functions);
  } catch (error) {
    const log = await readFile(logFile, 'utf8').catch(() => '');
    await stop();
    throw new Error(`The emulators did not start at base port ${options.basePort}.\n${log}`, {
      cause: error,
    });
  }
  return { stop };
}

async function spawnCli(command: string, projectDirectory: string, dataDirectory?: string) {
  const cliArguments = ['emulators:start', '--only', 'auth,firestore,functions'];
  cliArguments.push('--project', EMULATOR_PROJECT_ID);
  if (dataDirectory !== undefined) {
    await mkdir(dataDirectory, { recursive: true });
    cliArguments.push('--import', path.resolve(dataDirectory), '--export-on-exit');
  }

  const log = await open(path.join(projectDirectory, LOG_FILE_NAME), 'w');
  const cli = spawn(command, cliArguments, {
    cwd: projectDirectory,
    // Outside the terminal's process group, since a second SIGINT makes the CLI skip the export.
    detached: true,
    stdio: ['ignore', log.fd, log.fd],
    env: {
      ...process.env,
      // The CLI finds its hub through a file in TMPDIR, which other instances would overwrite.
      TMPDIR: projectDirectory,
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: projectDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_SECONDS),
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
    },
  });
  await log.close();
  return cli;
}

function isRunning(cli: ChildProcess): boolean {
  return cli.exitCode === null && cli.signalCode === null;
}

/** Returns an idempotent `stop`. On SIGINT the CLI exports its data and ends Java and its workers. */
function manageShutdown(cli: ChildProcess, projectDirectory: string): () => Promise<void> {
  const exited = new Promise((resolve) => cli.once('exit', resolve));
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
  let stopping: Promise<void> | undefined;

  async function shutDown() {
    if (isRunning(cli)) {
      cli.kill('SIGINT');
      // A second SIGINT makes the CLI kill its child processes and exit at once.
      const timer = setTimeout(() => cli.kill('SIGINT'), STOP_TIMEOUT_MILLISECONDS);
      await exited;
      clearTimeout(timer);
    }
    await rm(projectDirectory, { recursive: true, force: true });
    process.off('exit', stop);
    signals.forEach((signal) => process.off(signal, stopOnSignal));
  }

  function stop() {
    return (stopping ??= shutDown());
  }

  async function stopOnSignal(signal: NodeJS.Signals) {
    const isOnlyListener = process.listenerCount(signal) === 1;
    await stop();
    // Listening replaced the signal's default action, which is to end the process.
    if (isOnlyListener) process.kill(process.pid, signal);
  }

  process.on('exit', stop);
  signals.forEach((signal) => process.on(signal, stopOnSignal));
  return stop;
}

/** Reads the log rather than probing the ports, where another instance might answer. */
async function waitUntilReady(cli: ChildProcess, logFile: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_SECONDS * 1000;
  while (!(await readFile(logFile, 'utf8')).includes('All emulators ready')) {
    if (!isRunning(cli)) throw new Error(`The Firebase CLI exited with code ${cli.exitCode}.`);
    if (Date.now() > deadline) throw new Error(`Timed out after ${START_TIMEOUT_SECONDS} s.`);
    await delay(POLL_INTERVAL_MILLISECONDS);
  }
}

/** Calls each callable signed out, which starts its worker and must be refused with 401. */
async function warmUpCallables(boundHost: string, port: number): Promise<void> {
  const host = boundHost === '0.0.0.0' ? EMULATOR_HOST : boundHost;
  const requests = CALLABLE_NAMES.map(async (name) => {
    const url = `http://${host}:${port}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
    const { status } = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: null }),
    });
    if (status !== 401) throw new Error(`Expected HTTP 401 from ${name}, received ${status}.`);
  });
  await Promise.all(requests);
}

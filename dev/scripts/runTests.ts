import { buildPreview, findChromium, servePreview } from '../browser/preview';
import { listMissingEmulatorPrerequisites } from './prerequisites';
import { runCommand, runScript } from './runCommand';
import { runWithTestEmulators } from './runWithTestEmulators';

async function runBrowserTests(): Promise<number> {
  buildPreview();
  const server = await servePreview();
  try {
    return await runCommand(['playwright', 'test', '--config', 'e2e'], { PREVIEW_URL: server.url });
  } finally {
    server.stop();
  }
}

const SUITES: Record<string, () => Promise<number>> = {
  unit: () => runCommand(['jest', '--selectProjects', 'unit']),
  screens: () => runCommand(['jest', '--selectProjects', 'ios', 'android']),
  emulator: () => runWithTestEmulators(['jest', '--selectProjects', 'emulator']),
  browser: runBrowserTests,
};

function listMissingPrerequisites(suiteNames: string[]): string[] {
  const lacksChromium = suiteNames.includes('browser') && findChromium() === undefined;
  return [
    ...(suiteNames.includes('emulator') ? listMissingEmulatorPrerequisites() : []),
    ...(lacksChromium ? ['Chromium (on PATH, or set CHROMIUM_PATH)'] : []),
  ];
}

runScript(async () => {
  const suiteNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
  const missingPrerequisites = listMissingPrerequisites(suiteNames);
  if (missingPrerequisites.length > 0) {
    console.error(`The tests need ${missingPrerequisites.join(' and ')}.`);
    return 1;
  }

  const failedSuiteNames: string[] = [];
  for (const name of suiteNames) {
    const runSuite = SUITES[name];
    if (runSuite === undefined) {
      throw new Error(`Unknown suite "${name}"; expected ${Object.keys(SUITES).join(', ')}.`);
    }
    if ((await runSuite()) !== 0) failedSuiteNames.push(name);
  }
  if (failedSuiteNames.length > 0) console.error(`Failed suites: ${failedSuiteNames.join(', ')}`);
  return failedSuiteNames.length > 0 ? 1 : 0;
});

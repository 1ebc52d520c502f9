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
  const knownNames = Object.keys(SUITES);
  const suiteNames = process.argv.length > 2 ? process.argv.slice(2) : knownNames;
  const unknownName = suiteNames.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    console.error(`Unknown suite "${unknownName}"; expected ${knownNames.join(', ')}.`);
    return 1;
  }
  const missingPrerequisites = listMissingPrerequisites(suiteNames);
  if (missingPrerequisites.length > 0) {
    console.error(`The tests need ${missingPrerequisites.join(' and ')}.`);
    return 1;
  }

  const failedSuiteNames: string[] = [];
  for (const [name, runSuite] of Object.entries(SUITES)) {
    if (suiteNames.includes(name) && (await runSuite()) !== 0) failedSuiteNames.push(name);
  }
  if (failedSuiteNames.length > 0) console.error(`Failed suites: ${failedSuiteNames.join(', ')}`);
  return failedSuiteNames.length > 0 ? 1 : 0;
});

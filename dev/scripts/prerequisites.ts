import which from 'which';

const EMULATOR_PREREQUISITES = {
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
  java: 'Java 17 or later',
};

/** Names what the Firebase emulators need and PATH lacks. */
export function listMissingEmulatorPrerequisites(): string[] {
  return Object.entries(EMULATOR_PREREQUISITES)
    .filter(([command]) => which.sync(command, { nothrow: true }) === null)
    .map(([, description]) => description);
}

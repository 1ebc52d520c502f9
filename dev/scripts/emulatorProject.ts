import { copyFile, mkdtemp, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bundleFunctions } from '../../functions/scripts/bundleFunctions';
import type { EmulatorPorts } from '../cloud/emulatorAddresses';
import { ROOT_DIRECTORY } from './environment';

function createFirebaseConfig(host: string, ports: EmulatorPorts) {
  const { firestoreWebsocket, ...serverPorts } = ports;
  const addresses = Object.entries(serverPorts).map(([name, port]) => [name, { host, port }]);
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      ...Object.fromEntries(addresses),
      firestore: { host, port: ports.firestore, websocketPort: firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Writes a Firebase project with the rules and the dev functions to a new temporary directory. */
export async function createEmulatorProject(host: string, ports: EmulatorPorts): Promise<string> {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'yeartile-'));
  const toSource = (file: string) => path.join(ROOT_DIRECTORY, file);
  const toOutput = (file: string) => path.join(projectDirectory, file);

  await bundleFunctions(toSource('dev/functions/index.ts'), toOutput('functions/lib/index.js'));
  await Promise.all([
    writeFile(toOutput('firebase.json'), JSON.stringify(createFirebaseConfig(host, ports))),
    copyFile(toSource('firestore.rules'), toOutput('firestore.rules')),
    copyFile(toSource('functions/package.json'), toOutput('functions/package.json')),
    symlink(toSource('node_modules'), toOutput('functions/node_modules'), 'junction'),
    // Without this, the Admin SDK looks for a Google Cloud metadata server.
    writeFile(toOutput('functions/.env.local'), 'METADATA_SERVER_DETECTION=none\n'),
  ]);
  return projectDirectory;
}

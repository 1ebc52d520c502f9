import path from 'node:path';

import { bundleFunctions } from './bundleFunctions';

const functionsDirectory = path.join(__dirname, '..');

void bundleFunctions(
  path.join(functionsDirectory, 'src/index.ts'),
  path.join(functionsDirectory, 'lib/index.js'),
);

import { build } from 'esbuild';

import packageJson from '../package.json';

/** Bundles `entryFile` with everything it imports, except the packages that a deploy installs. */
export async function bundleFunctions(entryFile: string, outputFile: string): Promise<void> {
  await build({
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    external: Object.keys(packageJson.dependencies),
    platform: 'node',
    target: 'node20',
    format: 'cjs',
  });
}

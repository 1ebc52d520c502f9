import { build } from 'esbuild';

/** Bundles `entryFile` with the project files that it imports. Packages stay external. */
export async function bundleFunctions(entryFile: string, outputFile: string): Promise<void> {
  await build({
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'cjs',
  });
}

import type { BuildOptions } from 'esbuild';

import functionsPackage from '@/functions/package.json';

import { PROJECT_DIRECTORY } from './paths';

/** Bundles a functions entry with everything but the dependencies of functions/package.json. */
export function createFunctionsBuildOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(functionsPackage.dependencies),
    sourcemap: true,
    logLevel: 'warning',
  };
}

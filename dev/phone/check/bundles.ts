import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { REPOSITORY_ROOT } from '../paths';
import { runReactNative } from './tools';

interface BundleOptions {
  platform: 'android' | 'ios';
  /** Relative to the repository root. */
  entry: string;
  isDev: boolean;
  outputFile: string;
  extraArgs: string[];
}

export const RELEASE_ENTRY = 'app/index.js';

// __prelude__ and require-* are modules that Metro generates.
const RELEASE_MODULE_PATTERN =
  /^(app\/(index\.js$|app\.json$|src\/|node_modules\/)|protocol\/src\/|node_modules\/|__prelude__$|require-)/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns the bundled modules' paths, relative to the repository root. */
export function buildBundle(options: BundleOptions): string[] {
  const sourceMapFile = `${options.outputFile}.map`;
  runReactNative([
    'bundle',
    `--platform=${options.platform}`,
    `--entry-file=${path.join(REPOSITORY_ROOT, options.entry)}`,
    `--dev=${options.isDev}`,
    // As in the native builds, which leave optimization to hermesc.
    '--minify=false',
    `--bundle-output=${options.outputFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${options.outputFile}.assets`,
    ...options.extraArgs,
  ]);
  const { sources } = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapFile, 'utf8')),
  );
  return sources.map(source => source.replace(`${REPOSITORY_ROOT}/`, ''));
}

export function findReleaseModuleProblems(modules: string[]): string[] {
  return modules
    .filter(module => !RELEASE_MODULE_PATTERN.test(module))
    .map(module => `Release bundle contains ${module}`);
}

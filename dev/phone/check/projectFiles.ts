import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY } from '../paths';

/** Paths are relative to app/. */
export interface ProjectFiles {
  exists(file: string): boolean;
  read(file: string, encoding?: 'utf8' | 'base64'): string;
}

export const projectFiles: ProjectFiles = {
  exists: file => existsSync(path.join(APP_DIRECTORY, file)),
  read: (file, encoding = 'utf8') =>
    readFileSync(path.join(APP_DIRECTORY, file), encoding),
};

/** The distinct values of the first capture group of a global `pattern`. */
export function captureAll(text: string, pattern: RegExp): string[] {
  const captures = [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
  return [...new Set(captures)];
}

/** One problem for each item of `expected` that `actual` lacks. */
export function reportMissing(
  label: string,
  expected: string[],
  actual: (string | null | undefined)[],
): string[] {
  return expected
    .filter(item => !actual.includes(item))
    .map(item => `Missing ${label}: ${item}`);
}

export function reportMissingFiles(
  files: ProjectFiles,
  paths: string[],
): string[] {
  return reportMissing(
    'file',
    paths,
    paths.filter(file => files.exists(file)),
  );
}

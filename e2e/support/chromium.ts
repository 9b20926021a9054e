import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string | undefined {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(delimiter).map(directory => join(directory, name)),
      );
  return candidates.find(path => existsSync(path));
}

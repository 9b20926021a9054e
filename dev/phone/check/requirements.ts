// What the app's code needs from the native projects, derived from that code.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import appConfig from '@bavn/app/app.json';
import appPackage from '@bavn/app/package.json';
import {
  NOTIFICATION_ICON,
  NOTIFICATION_SOUND,
} from '@bavn/app/src/device/notifications/resourceNames';
import { formatSignInLink } from '@bavn/protocol';
import { APP_DIRECTORY } from '../paths';
import { captureAll, projectFiles } from './projectFiles';

/** Throws without a match, so that a refactoring cannot disable a check. */
function searchSource(directory: string, pattern: RegExp): string[] {
  const source = readdirSync(path.join(APP_DIRECTORY, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(file => /\.tsx?$/.test(file))
    .map(file => projectFiles.read(`${directory}/${file}`))
    .join('\n');
  const matches = captureAll(source, pattern);
  if (matches.length === 0) {
    throw new Error(`No match for ${pattern} in app/${directory}`);
  }
  return matches;
}

const signInLink = new URL(formatSignInLink({ failure: 'refused' }));

export const requirements = {
  componentName: appConfig.name,
  version: appPackage.version,
  /** Relative to the repository root, without the extension. */
  devEntry: 'dev/phone/index',
  linkScheme: signInLink.protocol.replace(':', ''),
  linkHost: signInLink.host,
  notificationIcon: NOTIFICATION_ICON,
  soundFile: `${NOTIFICATION_SOUND}.wav`,
  fontFiles: searchSource('src/theme', /'(Inter-\w+)'/g).map(
    family => `${family}.ttf`,
  ),
  fileStoreRoots: searchSource('src/device', /ROOT_DIRECTORY_NAME = '(\w+)'/g),
  androidPermissions: searchSource('src/device', /\bANDROID\.(\w+)/g),
  serviceTypes: searchSource('src/device', /FOREGROUND_SERVICE_TYPE_(\w+)/g),
  iosPermissions: searchSource('src/device', /\bIOS\.(\w+)/g),
};

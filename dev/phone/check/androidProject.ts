import { DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';
import { ANDROID_MAIN, SOUND_FILE } from '../paths';
import {
  captureAll,
  type ProjectFiles,
  reportMissing,
  reportMissingFiles,
} from './projectFiles';
import { requirements } from './requirements';

const RESOURCES = `${ANDROID_MAIN}/res`;
const SOURCES = `${ANDROID_MAIN}/java/dk/bavn/app`;
const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const DENSITIES = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'];
/** Needed by the libraries without being named in the adapters. */
const IMPLICIT_PERMISSIONS = [
  'INTERNET',
  'VIBRATE',
  'POST_NOTIFICATIONS',
  'FOREGROUND_SERVICE',
];

function getValues(elements: Element[], attribute: string): string[] {
  return elements.flatMap(
    element => element.getAttribute(attribute)?.split('|') ?? [],
  );
}

function checkManifest(files: ProjectFiles): string[] {
  const manifest = new DOMParser({
    onError: onWarningStopParsing,
  }).parseFromString(files.read(MANIFEST), 'text/xml');
  const findElements = (tag: string) =>
    [...manifest.getElementsByTagName(tag)].filter(
      element => element.getAttribute('tools:node') !== 'remove',
    );
  const checkAttribute = (tag: string, attribute: string, expected: string[]) =>
    reportMissing(
      `<${tag} ${attribute}>`,
      expected,
      getValues(findElements(tag), attribute),
    );
  const permissions = [
    ...IMPLICIT_PERMISSIONS,
    ...requirements.androidPermissions,
    ...requirements.serviceTypes.map(type => `FOREGROUND_SERVICE_${type}`),
  ].map(name => `android.permission.${name}`);
  const serviceTypes = requirements.serviceTypes.map(type =>
    type.toLowerCase(),
  );

  return [
    checkAttribute('uses-permission', 'android:name', permissions),
    checkAttribute('service', 'android:foregroundServiceType', serviceTypes),
    checkAttribute('service', 'tools:replace', [
      'android:foregroundServiceType',
    ]),
    checkAttribute('data', 'android:scheme', [requirements.linkScheme, 'tel']),
    checkAttribute('data', 'android:host', [requirements.linkHost]),
    checkAttribute('action', 'android:name', [
      'android.intent.action.TTS_SERVICE',
    ]),
    checkAttribute('meta-data', 'android:name', [
      'com.google.android.geo.API_KEY',
    ]),
    checkAttribute('application', 'android:allowBackup', ['false']),
    checkAttribute('application', 'android:usesCleartextTraffic', [
      '${usesCleartextTraffic}',
    ]),
  ].flat();
}

function checkResources(files: ProjectFiles): string[] {
  const rawSound = `${RESOURCES}/raw/${requirements.soundFile}`;
  const problems = reportMissingFiles(files, [
    rawSound,
    ...captureAll(files.read(MANIFEST), /"@(xml\/\w+)"/g).map(
      name => `${RESOURCES}/${name}.xml`,
    ),
    ...DENSITIES.flatMap(density => [
      `${RESOURCES}/drawable-${density}/${requirements.notificationIcon}.png`,
      `${RESOURCES}/drawable-${density}/launch_mark.png`,
      `${RESOURCES}/mipmap-${density}/ic_launcher.png`,
      `${RESOURCES}/mipmap-${density}/ic_launcher_round.png`,
      `${RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    ]),
  ]);
  if (
    files.exists(rawSound) &&
    files.read(rawSound, 'base64') !== files.read(SOUND_FILE, 'base64')
  ) {
    problems.push(`${rawSound} differs from ${SOUND_FILE}`);
  }
  const sharedPaths = captureAll(
    files.read(`${RESOURCES}/xml/shared_paths.xml`),
    /path="(\w+)\/"/g,
  );
  return [
    ...problems,
    ...reportMissing(
      'FileProvider path',
      requirements.fileStoreRoots,
      sharedPaths,
    ),
  ];
}

function checkGradlePaths(files: ProjectFiles): string[] {
  const settingsScript = files.read('android/settings.gradle');
  const appScript = files.read('android/app/build.gradle');
  const [assetDirectory = 'src/main/assets'] = captureAll(
    appScript,
    /assets\.srcDir file\("(.+?)"\)/g,
  );
  return reportMissingFiles(files, [
    ...captureAll(settingsScript, /includeBuild\(["'](.+?)["']\)/g).map(
      file => `android/${file}`,
    ),
    ...captureAll(appScript, /\bfile\("(.+?)"\)/g).map(
      file => `android/app/${file}`,
    ),
    ...requirements.fontFiles.map(
      file => `android/app/${assetDirectory}/fonts/${file}`,
    ),
  ]);
}

function checkEntryPoint(files: ProjectFiles): string[] {
  const activity = files.read(`${SOURCES}/MainActivity.kt`);
  const application = files.read(`${SOURCES}/MainApplication.kt`);
  return [
    ...reportMissing(
      'Android component name',
      [requirements.componentName],
      captureAll(activity, /getMainComponentName.*"(.+)"/g),
    ),
    ...reportMissing(
      'Android dev entry',
      [requirements.devEntry],
      captureAll(application, /jsMainModulePath = "(.+)"/g),
    ),
  ];
}

export function findAndroidProblems(files: ProjectFiles): string[] {
  return [
    checkManifest,
    checkResources,
    checkGradlePaths,
    checkEntryPoint,
  ].flatMap(check => check(files));
}

import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import plist from 'plist';
import { z } from 'zod';
import {
  captureAll,
  type ProjectFiles,
  reportMissing,
  reportMissingFiles,
} from './projectFiles';
import { requirements } from './requirements';

const SOURCES = 'ios/Bavn';
const LANGUAGES = ['da', 'en'];
/** The icon font's pod copies the file, but only Info.plist registers it. */
const ICON_FONT_FILE = 'MaterialIcons.ttf';

/** The Podfile handler and Info.plist key for each member of PERMISSIONS.IOS. */
const PERMISSION_SETUPS: Record<string, { handler: string; usageKey: string }> =
  {
    CAMERA: { handler: 'Camera', usageKey: 'NSCameraUsageDescription' },
    MICROPHONE: {
      handler: 'Microphone',
      usageKey: 'NSMicrophoneUsageDescription',
    },
    LOCATION_WHEN_IN_USE: {
      handler: 'LocationWhenInUse',
      usageKey: 'NSLocationWhenInUseUsageDescription',
    },
    LOCATION_ALWAYS: {
      handler: 'LocationAlways',
      usageKey: 'NSLocationAlwaysAndWhenInUseUsageDescription',
    },
  };

const stringListSchema = z.array(z.string()).default([]);
const infoPlistSchema = z.looseObject({
  CFBundleURLTypes: z
    .array(z.object({ CFBundleURLSchemes: stringListSchema }))
    .default([]),
  NSAppTransportSecurity: z.object({ NSAllowsArbitraryLoads: z.boolean() }),
  UIAppFonts: stringListSchema,
  UIBackgroundModes: stringListSchema,
});
const xcodeObjectsSchema = z.record(
  z.string(),
  z.object({
    isa: z.string(),
    path: z.string().optional(),
    fileRef: z.string().optional(),
    files: stringListSchema,
    children: stringListSchema,
    buildSettings: z.record(z.string(), z.coerce.string()).default({}),
  }),
);

function readInfoPlist(files: ProjectFiles) {
  return infoPlistSchema.parse(
    plist.parse(files.read(`${SOURCES}/Info.plist`)),
  );
}

function checkInfoPlist(files: ProjectFiles): string[] {
  const info = readInfoPlist(files);
  const schemes = info.CFBundleURLTypes.flatMap(
    type => type.CFBundleURLSchemes,
  );
  return [
    reportMissing('iOS URL scheme', [requirements.linkScheme], schemes),
    reportMissing(
      'UIAppFonts entry',
      [...requirements.fontFiles, ICON_FONT_FILE],
      info.UIAppFonts,
    ),
    reportMissing(
      'UIBackgroundModes entry',
      ['audio', 'location'],
      info.UIBackgroundModes,
    ),
    info.NSAppTransportSecurity.NSAllowsArbitraryLoads
      ? ['NSAllowsArbitraryLoads must be false']
      : [],
  ].flat();
}

function checkPermissions(files: ProjectFiles): string[] {
  const setups = requirements.iosPermissions.flatMap(
    name => PERMISSION_SETUPS[name] ?? [],
  );
  const usageKeys = setups.map(setup => setup.usageKey);
  return [
    reportMissing(
      'PERMISSION_SETUPS entry',
      requirements.iosPermissions,
      Object.keys(PERMISSION_SETUPS),
    ),
    reportMissing(
      'Podfile permission',
      [
        'LocationAccuracy',
        'Notifications',
        ...setups.map(setup => setup.handler),
      ],
      captureAll(files.read('ios/Podfile'), /^ +'(\w+)',$/gm),
    ),
    reportMissing(
      'Info.plist key',
      usageKeys,
      Object.keys(readInfoPlist(files)),
    ),
    ...LANGUAGES.map(language =>
      reportMissing(
        `usage text (${language})`,
        usageKeys,
        captureAll(
          files.read(`${SOURCES}/${language}.lproj/InfoPlist.strings`),
          /^"(\w+)" = ".+";$/gm,
        ),
      ),
    ),
  ].flat();
}

function checkXcodeProject(files: ProjectFiles): string[] {
  const project = parseXcodeProject(
    files.read('ios/Bavn.xcodeproj/project.pbxproj'),
  );
  const objectsById = xcodeObjectsSchema.parse(project.objects);
  const objects = Object.values(objectsById);

  function resolvePaths(id: string): string[] {
    const object = objectsById[id];
    if (!object) {
      throw new Error(`project.pbxproj references undefined object ${id}`);
    }
    if (object.fileRef) {
      return resolvePaths(object.fileRef);
    }
    return object.path ? [object.path] : object.children.flatMap(resolvePaths);
  }
  const getPhasePaths = (isa: string) =>
    objects
      .filter(object => object.isa === isa)
      .flatMap(phase => phase.files.flatMap(resolvePaths));
  const getSettingValues = (name: string) =>
    objects.flatMap(object => object.buildSettings[name] ?? []);

  const resources = getPhasePaths('PBXResourcesBuildPhase');
  const referencedPaths = [
    ...resources,
    ...getPhasePaths('PBXSourcesBuildPhase'),
    ...[
      'INFOPLIST_FILE',
      'CODE_SIGN_ENTITLEMENTS',
      'SWIFT_OBJC_BRIDGING_HEADER',
    ].flatMap(getSettingValues),
    '.xcode.env',
    'bundle-javascript.sh',
  ];
  return [
    reportMissingFiles(
      files,
      referencedPaths.map(file => `ios/${file}`),
    ),
    reportMissing(
      'iOS bundle resource',
      [
        ...requirements.fontFiles,
        requirements.soundFile,
        'InfoPlist.strings',
        'PrivacyInfo.xcprivacy',
      ],
      resources.map(file => path.basename(file)),
    ),
    reportMissing(
      'MARKETING_VERSION',
      [requirements.version],
      getSettingValues('MARKETING_VERSION'),
    ),
  ].flat();
}

function checkImageSets(files: ProjectFiles): string[] {
  return ['AppIcon.appiconset', 'LaunchMark.imageset'].flatMap(name => {
    const directory = `${SOURCES}/Images.xcassets/${name}`;
    const images = captureAll(
      files.read(`${directory}/Contents.json`),
      /"filename" ?: "(.+)"/g,
    );
    return reportMissingFiles(
      files,
      images.map(file => `${directory}/${file}`),
    );
  });
}

function checkStartupCode(files: ProjectFiles): string[] {
  const expectedCodeByFile = {
    'Info.plist': ['$(PRODUCT_MODULE_NAME).SceneDelegate'],
    'AppDelegate.swift': [`forBundleRoot: "${requirements.devEntry}"`],
    'SceneDelegate.swift': [
      `withModuleName: "${requirements.componentName}"`,
      'RCTLinkingManager.application(UIApplication.shared, open:',
    ],
  };
  return Object.entries(expectedCodeByFile).flatMap(([fileName, expected]) => {
    const source = files.read(`${SOURCES}/${fileName}`);
    return reportMissing(
      `${fileName} code`,
      expected,
      expected.filter(code => source.includes(code)),
    );
  });
}

export function findIosProblems(files: ProjectFiles): string[] {
  return [
    checkInfoPlist,
    checkPermissions,
    checkXcodeProject,
    checkImageSets,
    checkStartupCode,
  ].flatMap(check => check(files));
}

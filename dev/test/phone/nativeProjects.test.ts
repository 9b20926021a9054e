import { describe, expect, test } from 'vitest';
import { findAndroidProblems } from '../../phone/check/androidProject';
import { findReleaseModuleProblems } from '../../phone/check/bundles';
import { findIosProblems } from '../../phone/check/iosProject';
import {
  type ProjectFiles,
  projectFiles,
} from '../../phone/check/projectFiles';

function findProblems(overrides: Partial<ProjectFiles> = {}) {
  const files = { ...projectFiles, ...overrides };
  return [...findAndroidProblems(files), ...findIosProblems(files)];
}

describe('native project checks', () => {
  test('accept the committed projects', () => {
    expect(findProblems()).toEqual([]);
  });

  test.each([
    ['AndroidManifest.xml', 'RECORD_AUDIO'],
    ['AndroidManifest.xml', 'FOREGROUND_SERVICE_CAMERA'],
    ['AndroidManifest.xml', 'microphone'],
    ['AndroidManifest.xml', 'TTS_SERVICE'],
    ['AndroidManifest.xml', 'bavn'],
    ['MainApplication.kt', 'dev/phone/index'],
    ['Info.plist', 'NSCameraUsageDescription'],
    ['Info.plist', 'MaterialIcons.ttf'],
    ['Info.plist', 'bavn'],
    ['Info.plist', 'audio'],
    ['da.lproj/InfoPlist.strings', 'NSMicrophoneUsageDescription'],
    ['Podfile', 'LocationAlways'],
    ['project.pbxproj', 'bavn_alarm.wav'],
    ['Info.plist', 'SceneDelegate'],
    ['SceneDelegate.swift', 'RCTLinkingManager'],
  ])('report that %s lacks %s', (fileName, text) => {
    const problems = findProblems({
      read(file, encoding) {
        const content = projectFiles.read(file, encoding);
        return file.endsWith(fileName)
          ? content.replaceAll(text, 'other')
          : content;
      },
    });

    expect(problems).toContainEqual(expect.stringContaining(text));
  });

  test.each([
    'raw/bavn_alarm.wav',
    'Inter-Bold.ttf',
    'drawable-hdpi/ic_notification.png',
    '@react-native/gradle-plugin',
    '1024@1x.png',
  ])('report the missing file %s', fileName => {
    const problems = findProblems({
      exists: file => !file.endsWith(fileName) && projectFiles.exists(file),
    });

    expect(problems).toContainEqual(expect.stringContaining(fileName));
  });
});

test.each(['dev/push/localPushChannel.ts', 'app/test/support/fixtures.ts'])(
  'the release bundle check rejects %s',
  module => {
    expect(findReleaseModuleProblems(['app/index.js', module])).toEqual([
      `Release bundle contains ${module}`,
    ]);
  },
);

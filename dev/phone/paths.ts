import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'app');

// Relative to APP_DIRECTORY.
export const ANDROID_MAIN = 'android/app/src/main';
export const SOUND_FILE = 'src/assets/sounds/bavn_alarm.wav';

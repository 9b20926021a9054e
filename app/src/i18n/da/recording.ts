import type { en } from '../en';

export const recording: typeof en.recording = {};

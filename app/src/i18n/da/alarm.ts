import type { en } from '../en';

export const alarm: typeof en.alarm = {};

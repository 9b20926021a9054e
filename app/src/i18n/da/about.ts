import type { en } from '../en';

export const about: typeof en.about = {};

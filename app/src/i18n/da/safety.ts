import type { en } from '../en';

export const safety: typeof en.safety = {};

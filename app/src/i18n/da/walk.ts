import type { en } from '../en';

export const walk: typeof en.walk = {};

import type { en } from '../en';

export const join: typeof en.join = {};

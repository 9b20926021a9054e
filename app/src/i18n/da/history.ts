import type { en } from '../en';

export const history: typeof en.history = {};

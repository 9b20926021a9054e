import type { en } from '../en';

export const map: typeof en.map = {};

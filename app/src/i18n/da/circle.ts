import type { en } from '../en';

export const circle: typeof en.circle = {};

import type { en } from '../en';

export const units: typeof en.units = {};

import type { en } from '../en';

export const readiness: typeof en.readiness = {};

import type { en } from '../en';

export const permissions: typeof en.permissions = {};

import type { en } from '../en';

export const pin: typeof en.pin = {};

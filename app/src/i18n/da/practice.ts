import type { en } from '../en';

export const practice: typeof en.practice = {};

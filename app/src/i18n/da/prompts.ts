import type { en } from '../en';

export const prompts: typeof en.prompts = {};

import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const EMERGENCY_NUMBER = '112';

/** Lowercased, so that an id compares equal to PostgreSQL's uuid output. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime({ offset: true });

export const languageSchema = z.enum(['da', 'en']);
export type Language = z.infer<typeof languageSchema>;

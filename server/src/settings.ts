import { z } from 'zod';

const httpsUrlSchema = z
  .url({ protocol: /^https$/, error: 'must be an https URL' })
  .transform(url => url.replace(/\/+$/, ''));
const requiredTextSchema = z
  .string({ error: 'is required' })
  .trim()
  .min(1, 'is required');

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a postgres:// URL',
  }),
  HOST: requiredTextSchema.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpsUrlSchema,
  SERVER_SECRET: requiredTextSchema.min(32, 'must be at least 32 characters'),
  MEDIA_DIRECTORY: requiredTextSchema,
  OIDC_ISSUER: httpsUrlSchema,
  OIDC_CLIENT_ID: requiredTextSchema,
  OIDC_CLIENT_SECRET: requiredTextSchema,
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

/** @throws SettingsError naming every invalid variable, never its value. */
export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new SettingsError(`Invalid settings:\n${lines.join('\n')}`);
  }
  return result.data;
}

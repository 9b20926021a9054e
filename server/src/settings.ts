import { z } from 'zod';

const httpsUrlSchema = z
  .url({ protocol: /^https$/, error: 'must be an https URL' })
  .transform(url => url.replace(/\/+$/, ''));
const requiredTextSchema = z
  .string({ error: 'is required' })
  .trim()
  .min(1, 'is required');
const wordListSchema = requiredTextSchema.transform(text => text.split(/\s+/));

/** The scopes with which MitID brokers release a CPR number or an address. */
const FORBIDDEN_SCOPE_PATTERN = /^(ssn(\..+)?|nin|address|nemid\.pid)$/i;

const scopesSchema = wordListSchema
  .refine(scopes => scopes.includes('openid'), 'must include openid')
  .refine(
    scopes => !scopes.some(scope => FORBIDDEN_SCOPE_PATTERN.test(scope)),
    'must not request a CPR number or an address',
  );

/** The low level accepts a password alone. */
const assuranceLevelsSchema = wordListSchema.refine(
  levels => !levels.some(level => /\blow$/i.test(level)),
  'must not include the low level',
);

const DEFAULT_ASSURANCE_LEVELS = [
  'https://data.gov.dk/concept/core/nsis/Substantial',
  'https://data.gov.dk/concept/core/nsis/High',
].join(' ');

const queryStringSchema = z
  .string()
  .trim()
  .regex(/^([\w.-]+=[^&]+(&|$))*$/, 'must have the form name=value&name=value')
  .transform(query => Object.fromEntries(new URLSearchParams(query)));

const portSchema = z.coerce
  .number('must be a port number')
  .int()
  .min(0)
  .max(65_535);

const proxyListSchema = wordListSchema.pipe(
  z.array(
    z
      .union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must be an IP address or a CIDR range',
      )
      .refine(range => !range.endsWith('/0'), 'must not match every address'),
  ),
);

const PRIVATE_ADDRESS_RANGES =
  '127.0.0.0/8 10.0.0.0/8 172.16.0.0/12 192.168.0.0/16 ::1 fc00::/7';

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a postgres:// URL',
  }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(500).default(10),
  HOST: requiredTextSchema.default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: requiredTextSchema.default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXIES: proxyListSchema.prefault(PRIVATE_ADDRESS_RANGES),
  PUBLIC_URL: httpsUrlSchema,
  SERVER_SECRET: requiredTextSchema.min(32, 'must be at least 32 characters'),
  MEDIA_DIRECTORY: requiredTextSchema,
  OIDC_ISSUER: httpsUrlSchema,
  OIDC_CLIENT_ID: requiredTextSchema,
  OIDC_CLIENT_SECRET: requiredTextSchema,
  OIDC_SCOPES: scopesSchema.prefault('openid profile'),
  OIDC_EXTRA_PARAMETERS: queryStringSchema.prefault(''),
  OIDC_NAME_CLAIM: requiredTextSchema
    .refine(claim => /name/i.test(claim), 'must be a name claim')
    .default('name'),
  OIDC_ASSURANCE_CLAIM: requiredTextSchema.default('acr'),
  OIDC_ASSURANCE_LEVELS: assuranceLevelsSchema.prefault(
    DEFAULT_ASSURANCE_LEVELS,
  ),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

/**
 * An empty variable counts as unset.
 * @throws SettingsError naming every invalid variable, never its value.
 */
export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const entries = Object.entries(environment).filter(([, value]) =>
    value?.trim(),
  );
  const result = settingsSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new SettingsError(`Invalid settings:\n${lines.join('\n')}`);
  }
  return result.data;
}

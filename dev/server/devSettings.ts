import { parseSettings, type Settings } from '@bavn/server/src/settings';
import { getBrokerSettings } from '../broker/mountBroker';

type DevValues = Pick<
  Settings,
  'DATABASE_URL' | 'MEDIA_DIRECTORY' | 'LOG_LEVEL' | 'PUBLIC_URL'
> & { DATABASE_POOL_SIZE?: string };

/** The release defaults, with the http URLs that `parseSettings` refuses. */
export function createDevSettings(values: DevValues): Settings {
  const defaults = parseSettings({
    ...values,
    SERVER_SECRET: 'public-development-secret-of-bavn',
    PUBLIC_URL: 'https://localhost',
    OIDC_ISSUER: 'https://localhost',
    OIDC_CLIENT_ID: 'unused',
    OIDC_CLIENT_SECRET: 'unused',
  });
  const { PUBLIC_URL } = values;
  return { ...defaults, PUBLIC_URL, ...getBrokerSettings(PUBLIC_URL) };
}

import { expect, test } from 'vitest';
import { parseSettings } from '../src/settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/bavn',
  PUBLIC_URL: 'https://localhost',
  SERVER_SECRET: 's'.repeat(32),
  MEDIA_DIRECTORY: '/var/lib/bavn/media',
  OIDC_ISSUER: 'https://localhost/broker',
  OIDC_CLIENT_ID: 'bavn',
  OIDC_CLIENT_SECRET: 'client-secret',
};

test.each(Object.keys(ENVIRONMENT))('%s has no default', name => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(
    name,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://bavn:password@localhost/bavn'],
  ['DATABASE_POOL_SIZE', 'many'],
  ['PUBLIC_URL', 'http://localhost'],
  ['PORT', '70000'],
  ['METRICS_PORT', 'off'],
  ['SERVER_SECRET', 'password'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['LOG_LEVEL', 'verbose'],
])('the error for %s=%s has the name but not the value', (name, value) => {
  const parseInvalidSettings = () =>
    parseSettings({ ...ENVIRONMENT, [name]: value });
  expect(parseInvalidSettings).toThrow(name);
  expect(parseInvalidSettings).not.toThrow(value);
});

test('an empty variable takes its default', () => {
  expect(parseSettings({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

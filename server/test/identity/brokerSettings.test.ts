import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readIdentity } from '../../src/identity/readIdentity';
import { parseSettings } from '../../src/settings';

const SUBSTANTIAL = 'https://data.gov.dk/concept/core/nsis/Substantial';
const environment = {
  DATABASE_URL: 'postgres://localhost/bavn',
  PUBLIC_URL: 'https://localhost',
  SERVER_SECRET: 'test-secret-with-at-least-32-characters',
  MEDIA_DIRECTORY: 'media',
  OIDC_ISSUER: 'https://localhost/op',
  OIDC_CLIENT_ID: 'bavn',
  OIDC_CLIENT_SECRET: 'secret',
};
const settings = parseSettings(environment);

describe('parseSettings', () => {
  test.each([
    ['OIDC_ISSUER', 'http://localhost/op'],
    ['PUBLIC_URL', 'http://localhost'],
    ['OIDC_SCOPES', 'profile'],
    ['OIDC_SCOPES', 'openid ssn'],
    ['OIDC_SCOPES', 'openid ssn.details_name'],
    ['OIDC_SCOPES', 'openid NIN'],
    ['OIDC_NAME_CLAIM', 'dk.cpr'],
    ['OIDC_ASSURANCE_LEVELS', 'urn:grn:authn:dk:mitid:low'],
    ['OIDC_EXTRA_PARAMETERS', 'idp_values'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseSettings({ ...environment, [name]: value })).toThrow(
      name,
    );
  });

  test('a blank OIDC_ASSURANCE_LEVELS keeps the default levels', () => {
    const { OIDC_ASSURANCE_LEVELS } = parseSettings({
      ...environment,
      OIDC_ASSURANCE_LEVELS: ' ',
    });

    expect(OIDC_ASSURANCE_LEVELS).toEqual([
      SUBSTANTIAL,
      'https://data.gov.dk/concept/core/nsis/High',
    ]);
  });

  test('reads extra parameters as a query string', () => {
    const { OIDC_EXTRA_PARAMETERS } = parseSettings({
      ...environment,
      OIDC_EXTRA_PARAMETERS: 'idp_values=mitid&acr_values=a%20b',
    });
    expect(OIDC_EXTRA_PARAMETERS).toEqual({
      idp_values: 'mitid',
      acr_values: 'a b',
    });
  });
});

describe('readIdentity', () => {
  test('ignores every claim outside the allow-list', () => {
    fc.assert(
      fc.property(fc.dictionary(fc.string(), fc.jsonValue()), otherClaims => {
        const claims = {
          ...otherClaims,
          sub: 'pseudonym',
          acr: SUBSTANTIAL,
          name: 'Freja Lund',
        };
        expect(readIdentity(settings, claims)).toEqual({
          issuer: 'https://localhost/op',
          pseudonymId: 'pseudonym',
          displayName: 'Freja Lund',
        });
      }),
    );
  });

  test.each([
    [undefined, null],
    ['NAVNE & ADRESSEBESKYTTET', null],
    ['Navne- og adressebeskyttelse', null],
    ['310299-4821', null],
    [' ', null],
    [' A\u030Ase \0 Lund\n', 'Åse Lund'],
  ])('reads the name claim %j as %j', (name, expectedName) => {
    expect(
      readIdentity(settings, { sub: 'pseudonym', acr: SUBSTANTIAL, name })
        .displayName,
    ).toBe(expectedName);
  });

  test('refuses claims without an assurance level', () => {
    expect(() => readIdentity(settings, { sub: 'pseudonym' })).toThrow(
      'OIDC_ASSURANCE_LEVELS',
    );
  });

  test('reads the claims that the settings name', () => {
    const brokerSettings = parseSettings({
      ...environment,
      OIDC_NAME_CLAIM: 'mitid.identity_name',
      OIDC_ASSURANCE_CLAIM: 'loa',
    });
    const claims = {
      sub: 'pseudonym',
      loa: SUBSTANTIAL,
      'mitid.identity_name': 'Mads Krogh',
    };
    expect(readIdentity(brokerSettings, claims).displayName).toBe('Mads Krogh');
  });
});

import { DAY_MS } from '@bavn/protocol';
import { createI18n } from '../../src/i18n/createI18n';
import { formatPositionSms } from '../../src/i18n/formatPositionSms';

const position = {
  lat: 55.6761,
  lng: 12.5683,
  accuracyM: 8,
  at: new Date(2026, 0, 15, 23, 41).toISOString(),
};
const nowMs = Date.parse(position.at);
const address = {
  kind: 'address',
  name: 'Nørrebrogade 12',
  label: 'Nørrebrogade 12, 2200 København N',
};

test('gives the coordinates, their time and their accuracy', () => {
  expect(formatPositionSms(createI18n('en').t, position, null, nowMs)).toBe(
    'I need help. Call 112 for me. My position at 23:41: 55.67610, 12.56830 (within 8 m).',
  );
});

test('gives the age of an old position instead of its time', () => {
  expect(
    formatPositionSms(createI18n('en').t, position, null, nowMs + DAY_MS),
  ).toContain('My last known position, 24 hours ago: 55.67610');
});

test('ends with the nearest address', () => {
  expect(
    formatPositionSms(createI18n('en').t, position, address, nowMs),
  ).toMatch(/\. Near Nørrebrogade 12, 2200 København N\.$/);
});

test.each(['en', 'da'])('fits one GSM-7 segment in %s', language => {
  expect(
    formatPositionSms(createI18n(language).t, position, address, nowMs),
  ).toMatch(/^[\w æøåÆØÅ.,:()]{1,160}$/);
});

import { HOUR_MS, MINUTE_MS, offsetCoordinates } from '@bavn/protocol';
import { createI18n } from '../../src/i18n/createI18n';
import {
  formatCoordinates,
  formatDistance,
  formatDistanceAndDirection,
} from '../../src/i18n/formatDistance';
import { formatList } from '../../src/i18n/formatList';
import {
  formatAge,
  formatDate,
  formatEstimate,
  formatTimer,
} from '../../src/i18n/formatTime';

// Hermes has no Intl.PluralRules.
const { PluralRules } = Intl;
beforeAll(() => void Object.assign(Intl, { PluralRules: undefined }));
afterAll(() => void Object.assign(Intl, { PluralRules }));

const ORIGIN = { lat: 55.6761, lng: 12.5683 };

function formatInBothLanguages(format, ...values) {
  return (['en', 'da'] as const).map(language =>
    format(createI18n(language).t, ...values),
  );
}

test.each([
  [12.4, '12 m', '12\u00a0m'],
  [154, '150 m', '150\u00a0m'],
  [996, '1 km', '1\u00a0km'],
  [1240, '1.2 km', '1,2\u00a0km'],
  [300_400, '300 km', '300\u00a0km'],
])('a distance of %d m reads "%s" and "%s"', (distanceM, ...expected) => {
  expect(formatInBothLanguages(formatDistance, distanceM)).toEqual(expected);
});

test.each([
  [{ northM: 283, eastM: -283 }, '400 m north-west', '400\u00a0m mod nordvest'],
  [{ northM: 400, eastM: -5 }, '400 m north', '400\u00a0m mod nord'],
  [{ northM: -5 }, 'Very close to you', 'Helt tæt på dig'],
])('an offset of %j reads "%s" and "%s"', (offset, ...expected) => {
  const target = offsetCoordinates(ORIGIN, offset);
  expect(
    formatInBothLanguages(formatDistanceAndDirection, ORIGIN, target),
  ).toEqual(expected);
});

test.each([
  [-3000, 'just now', 'lige nu'],
  [59_999, '59 seconds ago', 'for 59\u00a0sek. siden'],
  [MINUTE_MS, '1 min ago', 'for 1\u00a0min. siden'],
  [HOUR_MS, '1 hour ago', 'for 1 time siden'],
  [65 * MINUTE_MS, '1 h 5 min ago', 'for 1\u00a0t. 5\u00a0min. siden'],
  [41.5 * HOUR_MS, '41 hours ago', 'for 41 timer siden'],
  [100 * HOUR_MS, '4 days ago', 'for 4 dage siden'],
])('an age of %d ms reads "%s" and "%s"', (ageMs, ...expected) => {
  expect(formatInBothLanguages(formatAge, ageMs)).toEqual(expected);
});

test('an estimate rounds up to a whole minute', () => {
  expect(formatInBothLanguages(formatEstimate, 61_000)).toEqual([
    '2 min',
    '2\u00a0min.',
  ]);
});

test('a timer shows hours only from one hour', () => {
  expect([-1, 84_000, 3_684_000].map(formatTimer)).toEqual([
    '00:00',
    '01:24',
    '1:01:24',
  ]);
});

test('a date and time follow the language', () => {
  const localTimeMs = new Date(2027, 0, 7, 2, 14).getTime();
  expect(formatInBothLanguages(formatDate, localTimeMs, 'dateTime')).toEqual([
    '7 January 02:14',
    '7.\u00a0januar kl.\u00a002.14',
  ]);
});

test('coordinates name their hemisphere in place of a sign', () => {
  const nuuk = { lat: 64.1835, lng: -51.7216 };
  expect(formatInBothLanguages(formatCoordinates, nuuk)).toEqual([
    '64.1835 north, 51.7216 west',
    '64,1835 nord, 51,7216 vest',
  ]);
});

test('a list joins its last item with a conjunction', () => {
  expect(formatInBothLanguages(formatList, ['Karen', 'Ida', 'Jonas'])).toEqual([
    'Karen, Ida and Jonas',
    'Karen, Ida og Jonas',
  ]);
});

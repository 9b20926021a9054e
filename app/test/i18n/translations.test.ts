import { da } from '../../src/i18n/da';
import { en } from '../../src/i18n/en';

function mapToPlaceholders(node: unknown): unknown {
  if (typeof node === 'string') {
    return [...new Set(node.match(/{{\w+/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(node as object).map(([key, child]) => [
      key,
      mapToPlaceholders(child),
    ]),
  );
}

test('Danish and English have the same keys and placeholders', () => {
  expect(mapToPlaceholders(da)).toEqual(mapToPlaceholders(en));
});

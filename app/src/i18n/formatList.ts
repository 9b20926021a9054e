import type { TFunction } from 'i18next';

/** "Karen, Ida and Jonas". Hermes has no `Intl.ListFormat`. */
export function formatList(t: TFunction, items: string[]): string {
  if (items.length < 2) {
    return items.join('');
  }
  return t('units.list', {
    leadingItems: items.slice(0, -1).join(', '),
    lastItem: items.at(-1),
  });
}

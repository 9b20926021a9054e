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

/** Joins the facts that are known into one line: "400 m away · 1 min ago". */
export function formatFacts(
  ...facts: (string | false | null | undefined)[]
): string {
  return facts.filter(Boolean).join(' · ');
}

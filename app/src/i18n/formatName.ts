import type { TFunction } from 'i18next';

function splitWords(displayName: string): string[] {
  return displayName.trim().split(/\s+/);
}

/** A name that stands alone, as in a list row. */
export function formatName(t: TFunction, displayName: string | null): string {
  return displayName ?? t('common.protectedName');
}

/** A name that starts a sentence. */
export function formatSubjectName(
  t: TFunction,
  displayName: string | null,
): string {
  return displayName ?? t('common.protectedNameShort');
}

export function formatFirstName(
  t: TFunction,
  displayName: string | null,
): string {
  return displayName === null
    ? t('common.protectedNameShort')
    : (splitWords(displayName)[0] ?? displayName);
}

/** The first letters of the first and last words. */
export function formatMonogram(displayName: string): string {
  const [firstWord = '', ...otherWords] = splitWords(displayName);
  const lastWord = otherWords.at(-1) ?? '';
  return (firstWord.charAt(0) + lastWord.charAt(0)).toUpperCase();
}

const MAX_SHORT_NAME_LENGTH = 20;

/** The full name if it fits a card's title, or else the first name. */
export function formatShortName(
  t: TFunction,
  displayName: string | null,
): string {
  return displayName !== null && displayName.length <= MAX_SHORT_NAME_LENGTH
    ? displayName
    : formatFirstName(t, displayName);
}

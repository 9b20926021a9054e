import type { Language, SignInResult } from '@bavn/protocol';

export const DELETION_PATHS = {
  guide: '/delete-account',
  signIn: '/delete-account/sign-in',
  confirmation: '/delete-account/confirm',
  pinReset: '/delete-account/pin',
};

export function formatDeletionLink(
  page: keyof typeof DELETION_PATHS,
  language: Language,
  result?: SignInResult,
): string {
  const query = new URLSearchParams({ lang: language, ...result });
  return `${DELETION_PATHS[page]}?${query.toString()}`;
}

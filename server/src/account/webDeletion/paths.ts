import type { Language, SignInResult } from '@bavn/protocol';
import type { FormResult } from './formResult';

export const DELETION_PATHS = {
  guide: '/delete-account',
  signIn: '/delete-account/sign-in',
  confirmation: '/delete-account/confirm',
  pinReset: '/delete-account/pin',
};

/** As a fragment, it scrolls a form's message into view on a short screen. */
export const MESSAGE_ID = 'message';

export function formatDeletionLink(
  page: keyof typeof DELETION_PATHS,
  language: Language,
  parameters?: SignInResult & { result?: FormResult },
): string {
  const query = new URLSearchParams({ lang: language, ...parameters });
  return `${DELETION_PATHS[page]}?${query.toString()}`;
}

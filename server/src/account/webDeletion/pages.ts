import { type Language, LEGAL_DOCUMENTS } from '@bavn/protocol';
import {
  renderElement,
  renderPage,
  renderSection,
  renderStartTag,
} from '../html';
import { renderLegalPage } from '../legalPage';
import type { FormResult } from './formResult';
import type { Account } from './getAccount';
import { formatDeletionLink, MESSAGE_ID } from './paths';
import { type MessageKey, TEXTS } from './texts';

function renderSignInLink(language: Language, label: string): string {
  return renderElement('a', label, {
    class: 'button',
    href: formatDeletionLink('signIn', language),
  });
}

function renderMessage(language: Language, messageKey?: MessageKey): string {
  return messageKey
    ? renderElement('p', TEXTS[language].messages[messageKey], {
        id: MESSAGE_ID,
        role: 'alert',
      })
    : '';
}

/** Has no `pattern`: the browser's error names no format, and ignores the page's language. */
function renderPinField(name: string, label: string): string {
  const input = renderStartTag('input', {
    name,
    type: 'password',
    inputmode: 'numeric',
    autocomplete: 'off',
    required: '',
  });
  return `<label>${renderElement('span', label)}${input}</label>`;
}

function renderForm(action: string, contentHtml: string[]): string {
  return `${renderStartTag('form', { method: 'post', action })}${contentHtml.join('')}</form>`;
}

function renderPinReset(
  language: Language,
  assertion: string,
  error?: FormResult,
): string {
  const texts = TEXTS[language].reset;
  const form = renderForm(
    formatDeletionLink('pinReset', language, { assertion }),
    [
      renderPinField('pin', texts.pin),
      renderPinField('repeatedPin', texts.repeatedPin),
      renderMessage(language, error),
      renderElement('button', texts.submit),
    ],
  );
  const startTag = renderStartTag('details', error ? { open: '' } : {});
  return `${startTag}${renderElement('summary', texts.title)}${form}</details>`;
}

function renderBillingReminder(language: Language): string {
  return renderSection(
    LEGAL_DOCUMENTS[language].accountDeletion.sections.billing,
  );
}

export function renderGuidePage(language: Language): string {
  return renderLegalPage(
    'accountDeletion',
    language,
    renderSignInLink(language, TEXTS[language].signIn),
  );
}

export function renderConfirmationPage(
  {
    lang: language,
    assertion,
    result,
  }: { lang: Language; assertion: string; result?: FormResult },
  { displayName }: Account,
): string {
  const texts = TEXTS[language];
  const isResetError = result === 'newPinFormat' || result === 'pinMismatch';
  return renderPage({
    language,
    title: LEGAL_DOCUMENTS[language].accountDeletion.title,
    summary: `${texts.formatIdentity(displayName)} ${texts.permanence}`,
    contentHtml: [
      renderBillingReminder(language),
      renderForm(formatDeletionLink('confirmation', language, { assertion }), [
        renderPinField('pin', texts.pin),
        renderMessage(language, isResetError ? undefined : result),
        renderElement('button', texts.submit, { class: 'destructive' }),
      ]),
      renderPinReset(language, assertion, isResetError ? result : undefined),
    ],
  });
}

export function renderDeletedPage(language: Language): string {
  return renderPage({
    language,
    ...TEXTS[language].deleted,
    contentHtml: [renderBillingReminder(language)],
  });
}

export function renderFailurePage(
  language: Language,
  messageKey: MessageKey,
): string {
  const texts = TEXTS[language];
  return renderPage({
    language,
    title: LEGAL_DOCUMENTS[language].accountDeletion.title,
    summary: texts.permanence,
    contentHtml: [
      renderMessage(language, messageKey),
      renderSignInLink(language, texts.signInAgain),
    ],
  });
}

import {
  type Language,
  LEGAL_DOCUMENTS,
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
} from '@bavn/protocol';
import {
  renderElement,
  renderPage,
  renderSection,
  renderStartTag,
} from '../html';
import { renderLegalPage } from '../legalPage';
import type { Account } from './getAccount';
import { formatDeletionLink } from './paths';
import { type MessageKey, TEXTS } from './texts';

function renderSignInLink(language: Language, label: string): string {
  return renderElement('a', label, {
    class: 'button',
    href: formatDeletionLink('signIn', language),
  });
}

function renderPinField(name: string, label: string): string {
  const input = renderStartTag('input', {
    name,
    type: 'password',
    inputmode: 'numeric',
    pattern: `[0-9]{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}`,
    autocomplete: 'off',
    required: '',
  });
  return `<label>${renderElement('span', label)}${input}</label>`;
}

function renderForm(action: string, contentHtml: string[]): string {
  return `${renderStartTag('form', { method: 'post', action })}${contentHtml.join('')}</form>`;
}

function renderPinReset(language: Language, assertion: string): string {
  const texts = TEXTS[language].reset;
  const form = renderForm(
    formatDeletionLink('pinReset', language, { assertion }),
    [
      renderPinField('pin', texts.pin),
      renderPinField('repeatedPin', texts.repeatedPin),
      renderElement('button', texts.submit),
    ],
  );
  return `<details>${renderElement('summary', texts.title)}${form}</details>`;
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
  { lang: language, assertion }: { lang: Language; assertion: string },
  { displayName }: Account,
  messageKey?: MessageKey,
): string {
  const texts = TEXTS[language];
  return renderPage({
    language,
    title: LEGAL_DOCUMENTS[language].accountDeletion.title,
    summary: `${texts.formatIdentity(displayName)} ${texts.permanence}`,
    contentHtml: [
      renderBillingReminder(language),
      renderForm(formatDeletionLink('confirmation', language, { assertion }), [
        renderPinField('pin', texts.pin),
        messageKey
          ? renderElement('p', texts.messages[messageKey], { role: 'alert' })
          : '',
        renderElement('button', texts.submit, { class: 'destructive' }),
      ]),
      renderPinReset(language, assertion),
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
      renderElement('p', texts.messages[messageKey], { role: 'alert' }),
      renderSignInLink(language, texts.signInAgain),
    ],
  });
}

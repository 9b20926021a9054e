import {
  type Language,
  LEGAL_DOCUMENTS,
  type LegalDocumentName,
} from '@bavn/protocol';
import { renderPage, renderSection } from './html';

const OTHER_LANGUAGE_LINKS: Record<Language, string> = {
  da: '<a href="?lang=en" lang="en">English</a>',
  en: '<a href="?lang=da" lang="da">Dansk</a>',
};

/** `actionHtml` precedes the document's sections. */
export function renderLegalPage(
  name: LegalDocumentName,
  language: Language,
  actionHtml = '',
): string {
  const { title, summary, sections } = LEGAL_DOCUMENTS[language][name];
  return renderPage({
    language,
    title,
    summary,
    navigationHtml: OTHER_LANGUAGE_LINKS[language],
    contentHtml: [actionHtml, ...Object.values(sections).map(renderSection)],
  });
}

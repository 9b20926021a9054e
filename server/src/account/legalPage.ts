import {
  type Language,
  LEGAL_DOCUMENTS,
  type LegalDocumentName,
} from '@bavn/protocol';

const OTHER_LANGUAGE_LINKS: Record<Language, string> = {
  da: '<a href="?lang=en" lang="en">English</a>',
  en: '<a href="?lang=da" lang="da">Dansk</a>',
};

const STYLES = `
  body { margin: 0; background: #f8fafc; color: #0f172a; font: 16px/1.6 system-ui, sans-serif; }
  header { background: #1e3a8a; color: #fff; }
  header > div, main { max-width: 640px; margin: auto; padding: 16px 24px 32px; }
  nav { display: flex; align-items: center; justify-content: space-between; }
  nav strong { font-size: 24px; }
  nav a { padding: 10px 0; color: inherit; }
  h1 { margin: 24px 0 8px; font-size: 34px; line-height: 1.2; }
  h2 { margin: 24px 0 0; font-size: 18px; }
  p { margin: 8px 0 0; }
  @media (prefers-color-scheme: dark) { body { background: #0f172a; color: #f8fafc; } }
`;

function renderElement(tagName: string, text: string): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<${tagName}>${escapedText}</${tagName}>`;
}

export function renderLegalPage(
  name: LegalDocumentName,
  language: Language,
): string {
  const { title, summary, sections } = LEGAL_DOCUMENTS[language][name];
  const elements = Object.values(sections).flatMap(
    ({ heading, paragraphs }) => [
      renderElement('h2', heading),
      ...paragraphs.map(paragraph => renderElement('p', paragraph)),
    ],
  );
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    ${renderElement('title', `${title} · Bavn`)}
    <link rel="icon" href="data:,">
    <style>${STYLES}</style>
  </head>
  <body>
    <header><div>
      <nav><strong>Bavn</strong>${OTHER_LANGUAGE_LINKS[language]}</nav>
      ${renderElement('h1', title)}
      ${renderElement('p', summary)}
    </div></header>
    <main>${elements.join('\n')}</main>
  </body>
</html>`;
}

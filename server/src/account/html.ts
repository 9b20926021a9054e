import type { Language } from '@bavn/protocol';

const STYLES = `
  body { margin: 0; background: #f8fafc; color: #0f172a; font: 16px/1.6 system-ui, sans-serif; }
  header { background: #1e3a8a; color: #fff; }
  header > div, main { max-width: 640px; margin: auto; padding: 16px 24px 32px; }
  nav { display: flex; min-height: 46px; align-items: center; justify-content: space-between; }
  nav strong { font-size: 24px; }
  nav a { padding: 10px 0; color: inherit; }
  h1 { margin: 24px 0 8px; font-size: 34px; line-height: 1.2; }
  h2 { margin: 24px 0 0; font-size: 18px; }
  p { margin: 8px 0 0; }
  label { display: block; margin-top: 24px; font-weight: 600; }
  summary { margin-top: 16px; padding: 10px 0; font-weight: 600; cursor: pointer; }
  input, button, .button { display: block; box-sizing: border-box; width: 100%; padding: 14px; border-radius: 12px; font: inherit; }
  input { margin-top: 4px; border: 1px solid #64748b; background: none; color: inherit; }
  button, .button { margin-top: 16px; border: 0; background: #2563eb; color: #fff; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
  button:active, .button:active { opacity: 0.8; }
  .destructive { background: #dc2626; }
  [role=alert] { margin-top: 16px; padding: 14px; border-radius: 12px; background: #fef3c7; color: #78350f; font-weight: 600; }
  @media (prefers-color-scheme: dark) { body { background: #0f172a; color: #f8fafc; } }
`;

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('"', '&quot;');
}

export function renderStartTag(
  tagName: string,
  attributes: Record<string, string> = {},
): string {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => ` ${name}="${escapeHtml(value)}"`,
  );
  return `<${tagName}${pairs.join('')}>`;
}

export function renderElement(
  tagName: string,
  text: string,
  attributes?: Record<string, string>,
): string {
  return `${renderStartTag(tagName, attributes)}${escapeHtml(text)}</${tagName}>`;
}

export function renderSection(section: {
  heading: string;
  paragraphs: string[];
}): string {
  return [
    renderElement('h2', section.heading),
    ...section.paragraphs.map(paragraph => renderElement('p', paragraph)),
  ].join('\n');
}

interface Page {
  language: Language;
  title: string;
  summary: string;
  navigationHtml?: string;
  contentHtml: string[];
}

export function renderPage({
  language,
  title,
  summary,
  navigationHtml = '',
  contentHtml,
}: Page): string {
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
      <nav><strong>Bavn</strong>${navigationHtml}</nav>
      ${renderElement('h1', title)}
      ${renderElement('p', summary)}
    </div></header>
    <main>${contentHtml.join('\n')}</main>
  </body>
</html>`;
}

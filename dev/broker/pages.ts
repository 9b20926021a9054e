import {
  cancelScenario,
  failureScenarios,
  memberScenarios,
  newMemberScenarios,
  type Scenario,
} from './scenarios';
import { TEST_PIN } from './testIdentities';

const STYLES = `
  :root { color-scheme: light dark; --line: light-dark(#e2e8f0, #334155); --quiet: light-dark(#475569, #cbd5e1); }
  * { box-sizing: border-box; margin: 0; }
  body { font: 15px/1.4 system-ui, sans-serif; background: light-dark(#f1f5f9, #0f172a); color: light-dark(#0f172a, #f8fafc); }
  header { position: sticky; top: 0; padding: 8px 16px; background: #fbbf24; color: #0f172a; font-size: 13px; font-weight: 700; text-align: center; }
  main { max-width: 440px; margin: auto; padding: 12px 16px 32px; }
  h1 { font-size: 22px; letter-spacing: -0.4px; }
  h2 { margin: 18px 4px 6px; color: var(--quiet); font-size: 12px; letter-spacing: 0.6px; text-transform: uppercase; }
  p, small { color: var(--quiet); }
  small { display: block; font-size: 13px; font-weight: 400; }
  button { min-height: 46px; border: 0; background: none; color: inherit; font: inherit; font-weight: 600; cursor: pointer; }
  .title { display: flex; align-items: center; justify-content: space-between; min-height: 46px; }
  .title button { padding: 0 4px 0 16px; color: light-dark(#1d4ed8, #93c5fd); }
  .group { overflow: hidden; border: 1px solid var(--line); border-radius: 14px; background: light-dark(#fff, #1e293b); }
  .group button { display: flex; align-items: center; justify-content: space-between; gap: 12px; width: 100%; padding: 8px 16px; text-align: left; outline-offset: -3px; }
  .group button + button { border-top: 1px solid var(--line); }
  .group button:is(:hover, :focus) { background: light-dark(#dbeafe, #1e3a66); }
  .group button::after { content: '›' / ''; color: var(--quiet); font-size: 20px; font-weight: 400; }
`;

function renderPage(content: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Test broker</title>
    <link rel="icon" href="data:,">
    <style>${STYLES}</style>
  </head>
  <body>
    <header>Test broker. This is not MitID.</header>
    <main>${content}</main>
  </body>
</html>`;
}

function renderButton({ id, label, detail }: Scenario): string {
  const detailHtml = detail ? `<small>${detail}</small>` : '';
  return `<button name="scenario" value="${id}"><span>${label} ${detailHtml}</span></button>`;
}

function renderGroup(title: string, scenarios: Scenario[]): string {
  return `<h2>${title}</h2><div class="group">${scenarios.map(renderButton).join('')}</div>`;
}

export function renderScenarioPage(): string {
  return renderPage(`
    <form method="post">
      <div class="title"><h1>Who are you?</h1>${renderButton(cancelScenario)}</div>
      <p>Everyone here is made up.</p>
      ${renderGroup(`Members, with PIN ${TEST_PIN}`, memberScenarios)}
      ${renderGroup('Join for the first time', newMemberScenarios)}
      ${renderGroup('Make it fail', failureScenarios)}
    </form>`);
}

export function renderErrorPage(): string {
  return renderPage(`
    <div class="title"><h1>This sign-in has expired</h1></div>
    <p>Close this page and start again from the app.</p>`);
}

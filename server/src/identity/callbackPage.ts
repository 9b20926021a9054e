import { formatSignInLink, type Language } from '@bavn/protocol';
import type { CallbackOutcome } from './signIn';

const TEXTS = {
  da: {
    verified: 'Din identitet er bekræftet',
    failed: 'Du blev ikke logget ind',
    back: 'Tilbage til appen',
  },
  en: {
    verified: 'Your identity is verified',
    failed: 'You were not logged on',
    back: 'Back to the app',
  },
};

const STYLES = `
  body { display: grid; min-height: 100vh; margin: 0; background: #1e3a8a; color: #fff; font: 600 16px/1.4 system-ui, sans-serif; text-align: center; }
  main { box-sizing: border-box; width: min(100%, 400px); margin: auto; padding: 24px; }
  h1 { margin: 0; font-size: 34px; }
  p { margin: 24px 0 16px; font-size: 18px; }
  a { display: block; padding: 15px; border-radius: 12px; background: #fff; color: #1e3a8a; text-decoration: none; }
`;

/** A browser often refuses to open an app without a tap, so the page has a button. */
export function renderCallbackPage({
  result,
  language,
}: CallbackOutcome): string {
  const link = formatSignInLink(result);
  const status = 'assertion' in result ? 'verified' : 'failed';
  const languages: Language[] = language ? [language] : ['da', 'en'];
  const sections = languages.map(
    code =>
      `<section lang="${code}"><p>${TEXTS[code][status]}</p><a href="${link}">${TEXTS[code].back}</a></section>`,
  );
  return `<!doctype html>
<html lang="${language ?? 'da'}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="referrer" content="no-referrer">
    <title>Bavn</title>
    <link rel="icon" href="data:,">
    <style>${STYLES}</style>
  </head>
  <body><main><h1>Bavn</h1>${sections.join('')}</main></body>
</html>`;
}

import { MINUTE_MS } from '@bavn/protocol';
import { beforeEach, expect, test } from 'vitest';
import { authorizeAtBroker } from '../../../dev/broker/authorizeAtBroker';
import { TEXTS } from '../../src/account/webDeletion/texts';
import { raiseAlarm } from '../support/alarms';
import { PIN } from '../support/alarmScenario';
import { DURESS_PIN, setDuressPin } from '../support/duress';
import { signIn, startServerWithBroker } from '../support/signIn';

const { messages, deleted } = TEXTS.en;

const server = await startServerWithBroker();

beforeEach(async () => {
  await server.context.db.deleteFrom('members').execute();
});

async function createAccount() {
  const member = await signIn(server, 'freja');
  await member.put('/me/pin', { pin: PIN });
  return member;
}

/** Acts as a browser, from the page's sign-in link through a scenario of the test broker. */
async function signInOnPage(scenario = 'freja') {
  const { headers } = await fetch(
    `${server.url}/delete-account/sign-in?lang=en`,
    { redirect: 'manual' },
  );
  const [browserCookie] = headers.getSetCookie()[0].split(';');
  const callbackPath = await authorizeAtBroker(
    headers.get('location'),
    scenario,
  );
  const page = await fetch(server.url + callbackPath, {
    headers: { cookie: browserCookie },
  });
  let pageUrl = new URL(page.url);
  const cookies = [browserCookie];

  async function reloadPage(): Promise<string> {
    const response = await fetch(pageUrl, {
      headers: { cookie: cookies.join('; ') },
    });
    return response.text();
  }

  return {
    html: await page.text(),
    reloadPage,
    async submitForm(
      action: 'confirm' | 'pin',
      fields: Record<string, string>,
      cookie = browserCookie,
    ) {
      const response = await fetch(
        `${server.url}/delete-account/${action}${new URL(page.url).search}`,
        {
          method: 'POST',
          headers: { cookie },
          body: new URLSearchParams(fields),
          redirect: 'manual',
        },
      );
      const location = response.headers.get('location');
      if (!location) {
        return response.text();
      }
      pageUrl = new URL(location, server.url);
      cookies.push(
        ...response.headers.getSetCookie().map(header => header.split(';')[0]),
      );
      return reloadPage();
    },
  };
}

test('a sign-in and the PIN delete the account', async () => {
  const member = await createAccount();
  const { submitForm } = await signInOnPage();

  expect(await submitForm('confirm', { pin: PIN })).toContain(deleted.title);
  expect((await member.get('/me')).status).toBe(401);
});

test.each([
  ['a wrong PIN', '9999', messages.pinWrong],
  ['the duress PIN', DURESS_PIN, messages.tryLater],
])('%s keeps the account and its session', async (_name, pin, expected) => {
  const member = await createAccount();
  await setDuressPin(member);
  const { submitForm } = await signInOnPage();

  expect(await submitForm('confirm', { pin })).toContain(expected);
  expect((await member.get('/me')).status).toBe(200);
});

test('a reload after the deletion confirms it again', async () => {
  await createAccount();
  const { submitForm, reloadPage } = await signInOnPage();
  await submitForm('confirm', { pin: PIN });

  expect(await reloadPage()).toContain(deleted.title);
});

test('the second request of a double click finds no account', async () => {
  await createAccount();
  const { submitForm } = await signInOnPage();
  await submitForm('confirm', { pin: PIN });

  expect(await submitForm('confirm', { pin: PIN })).toContain(
    messages.noAccount,
  );
});

test('a reload shows a refusal without submitting the PIN again', async () => {
  await createAccount();
  const { submitForm, reloadPage } = await signInOnPage();
  await submitForm('confirm', { pin: '9999' });

  expect(await reloadPage()).toContain(messages.pinWrong);
});

test('spaces around a new PIN are ignored', async () => {
  await signIn(server, 'freja');
  const { submitForm } = await signInOnPage();

  const html = await submitForm('pin', { pin: '5555 ', repeatedPin: ' 5555' });

  expect(html).toContain(messages.pinSaved);
});

test('deletion is refused during an alarm', async () => {
  await raiseAlarm(server, await createAccount());
  const { submitForm } = await signInOnPage();

  expect(await submitForm('confirm', { pin: PIN })).toContain(
    messages.alarmOrWalk,
  );
});

test('a forgotten PIN is replaced, and the new one deletes the account', async () => {
  await createAccount();
  const { submitForm } = await signInOnPage();

  await submitForm('pin', { pin: '5555', repeatedPin: '5555' });

  expect(await submitForm('confirm', { pin: '5555' })).toContain(deleted.title);
});

test.each([
  ['5555', '5556', messages.pinMismatch],
  ['55', '55', messages.newPinFormat],
])('the new PINs %s and %s are refused', async (pin, repeatedPin, expected) => {
  await signIn(server, 'freja');
  const { submitForm } = await signInOnPage();

  expect(await submitForm('pin', { pin, repeatedPin })).toContain(expected);
});

test.each(['confirm', 'pin'] as const)(
  'the %s form is refused without the cookie of the sign-in',
  async action => {
    await signIn(server, 'freja');
    const { submitForm } = await signInOnPage();

    const html = await submitForm(action, { pin: PIN, repeatedPin: PIN }, '');

    expect(html).toContain(messages.expired);
  },
);

test('a sign-in expires after 5 minutes', async () => {
  await signIn(server, 'freja');
  const { submitForm } = await signInOnPage();

  await server.advanceClock(5 * MINUTE_MS, { shouldSweep: false });

  expect(await submitForm('confirm', { pin: PIN })).toContain(messages.expired);
});

test('a sign-in without an account creates none', async () => {
  const { html } = await signInOnPage();

  expect(html).toContain(messages.noAccount);
  expect(
    await server.context.db.selectFrom('members').select('id').execute(),
  ).toEqual([]);
});

test("the broker's refusal is shown on the page", async () => {
  expect((await signInOnPage('refusal')).html).toContain(messages.refused);
});

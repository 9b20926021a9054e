import { offsetCoordinates } from '@bavn/protocol';
import { DatabaseUnavailableError } from '@bavn/server/src/db/DatabaseUnavailableError';
import { toErrorResponse } from '@bavn/server/src/http/errorHandler';
import { addCircleContact } from '../support/circle';
import {
  DURESS_PIN,
  openTab,
  REGULAR_PIN,
  setDuressPin,
  submitPin,
} from '../support/duress';
import { DISTRICT_CENTER, expect, test as base } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { startWalk } from '../support/walks';

/** Everything that the phone shows, says or does. Times, durations and coordinates differ between any two runs. */
async function readObservableState(phone: Phone): Promise<string> {
  const device = await phone.getDeviceState();
  return [
    await phone.app.ariaSnapshot(),
    ...device.outputs.map(({ kind, text }) => `${kind}: ${text}`).sort(),
    ...device.notifications.map(({ title }) => `displayed: ${title}`),
    ...device.scheduledNotifications.map(
      ({ notification }) => `scheduled: ${notification.title}`,
    ),
    `background: ${device.backgroundTask?.title} ${device.backgroundTask?.body}`,
    `isKeptAwake: ${device.isKeptAwake}`,
  ]
    .join('\n')
    .replace(/\d+[:.]\d+/g, '#')
    .replace(/after \d+ (seconds?|min)/g, 'after #');
}

/** Two phones, out of each other's radius. Only the second member has a duress PIN, and uses it. */
const test = base.extend({
  subjects: async ({ openPhone, createMember }, use) => {
    async function createSubject(pin: string, northM: number) {
      const position = offsetCoordinates(DISTRICT_CENTER, { northM });
      const phone = await openPhone({ position, alertRadiusKm: 0.5 });
      const contact = await createMember({ name: 'Ida Skov' });
      await addCircleContact(phone.member, contact);
      return { phone, pin, contact };
    }
    const regular = await createSubject(REGULAR_PIN, 0);
    const duress = await createSubject(DURESS_PIN, 600);
    await setDuressPin(duress.phone.member);
    await use({ regular, duress });
  },
  compareAfter: ({ subjects: { regular, duress } }, use) =>
    use((expectedText: string | RegExp, performAction) =>
      base.step(`both phones show ${expectedText}`, async () => {
        await Promise.all(
          [regular, duress].map(async ({ phone, pin }) => {
            await performAction(phone, pin);
            await expect(
              phone.app
                .getByText(expectedText)
                .filter({ visible: true })
                .first(),
            ).toBeVisible();
          }),
        );
        await expect(async () =>
          expect(await readObservableState(duress.phone)).toBe(
            await readObservableState(regular.phone),
          ),
        ).toPass({ timeout: 30_000 });
      }),
    ),
});

/** Answers as the server does in a database outage, which a refused duress PIN must resemble. */
async function failNextPinTest({ page }: Phone): Promise<void> {
  await page.route(
    '**/me/pin/test',
    async route =>
      route.fulfill({
        response: await route.fetch(),
        status: 503,
        json: toErrorResponse(
          new DatabaseUnavailableError(new Error('timeout')),
        ),
      }),
    { times: 1 },
  );
}

async function expectActiveAlarm({ contact }) {
  expect(await contact.request('GET', '/alarms')).toMatchObject({
    alarms: [{ state: 'active', duressAt: expect.any(String) }],
  });
}

test('after an alarm, the phone shows the same for the PIN and the duress PIN', async ({
  subjects,
  compareAfter,
  browserMonitor,
}) => {
  await compareAfter('Your alarm has ended', async (phone, pin) => {
    await phone.holdSos();
    await phone.tapButton('Cancel with PIN');
    await phone.updateDevice({ outputs: [], notifications: [] });
    await submitPin(phone, pin, 'End the alarm');
  });
  await compareAfter(/^Recording/, phone => openTab(phone, 'History'));
  await compareAfter('Save a copy', phone => phone.tapButton(/^Alarm, /));
  await compareAfter('Your alarm has ended', async phone => {
    await phone.closeApp();
    await phone.openApp();
  });
  await compareAfter('Test my PIN', phone => openTab(phone, 'Settings'));
  await compareAfter(/second PIN/, phone => phone.tapButton('Duress PIN'));
  browserMonitor.allowMessage(/status of 503/);
  await failNextPinTest(subjects.regular.phone);
  await compareAfter(/Try again later/, async (phone, pin) => {
    await phone.tapButton('Back');
    await phone.tapButton('Test my PIN');
    await submitPin(phone, pin, 'Test PIN');
  });
  await compareAfter('Add by code', async phone => {
    await phone.tapButton('Back');
    await openTab(phone, 'Circle');
    await phone.tapButton('Options for Ida Skov');
    await phone.tapButton('Remove from my circle');
    await expect(phone.app.getByText('Ida Skov')).toHaveCount(0);
  });

  await expectActiveAlarm(subjects.duress);

  await compareAfter('That PIN is right', async phone => {
    await openTab(phone, 'Settings');
    await phone.tapButton('Test my PIN');
    await submitPin(phone, REGULAR_PIN, 'Test PIN');
  });
});

test('after a walk, the phone shows the same for the PIN and the duress PIN', async ({
  subjects,
  compareAfter,
}) => {
  await compareAfter('Your walk has ended', async (phone, pin) => {
    await startWalk(phone.member);
    await phone.tapButton('I’ve arrived');
    await phone.updateDevice({ outputs: [], notifications: [] });
    await submitPin(phone, pin, 'End walk');
  });
  await compareAfter('Walk home', phone => phone.tapButton('Done'));
  await compareAfter(/^Walk, /, phone => openTab(phone, 'History'));

  await expectActiveAlarm(subjects.duress);
});

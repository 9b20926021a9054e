import { createTemporaryDatabase } from '@bavn/dev/server/databaseAdmin';
import {
  deleteDevProcessData,
  spawnDevProcess,
} from '@bavn/dev/test/support/devProcess';
import { findFreePort } from '@bavn/dev/test/support/freePort';
import { test as base, expect } from '../support/fixtures';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  baseURL: async ({}, use) => {
    const databaseUrl = await createTemporaryDatabase(
      process.env.E2E_TEMPLATE_URL,
    );
    const devProcess = spawnDevProcess('startWithWeb.ts', {
      PORT: String(await findFreePort()),
      DATABASE_URL: databaseUrl,
    });
    try {
      await use(await devProcess.waitForUrl());
    } finally {
      await devProcess.stop();
      await deleteDevProcessData(databaseUrl);
    }
    expect(devProcess.getOutputLines()).toHaveLength(1);
  },
});

test.use({
  viewport: { width: 1366, height: 768 },
  reducedMotion: 'no-preference',
});

/** Signs in as the member whom the page names above the phone. */
async function signInOnPhone(page, id, name) {
  const column = page.getByRole('region', { name: `Phone ${id}` });
  const screen = column.frameLocator('iframe');
  const app = screen.locator('#app');
  const getButton = label => app.getByRole('button', { name: label });

  await expect(column.getByRole('heading')).toHaveText(`Log on as ${name}`);
  await getButton('Log on with MitID').click({ timeout: 90_000 });
  await screen.frameLocator('iframe').getByRole('button', { name }).click();
  await expect(app.getByText('You are ready')).toBeVisible();
  return { app, getButton, outputLog: column.getByRole('log') };
}

test('`npm run dev` takes an alarm from one phone to a second, while a third stays silent', async ({
  page,
}) => {
  await page.goto('/', { waitUntil: 'domcontentloaded' });
  const sender = await signInOnPhone(page, 1, 'Freja Lund');
  const helper = await signInOnPhone(page, 2, 'Mads Krogh');
  const outOfRange = await signInOnPhone(page, 3, 'Amina Hassan');

  await sender.getButton(/^SOS/).hover();
  await page.mouse.down();
  await expect(sender.outputLog).toContainText('Vibration: hold completed');
  await page.mouse.up();

  await expect(helper.outputLog).toContainText('Freja Lund needs help');
  await helper.getButton(/Freja Lund needs help/).press('Enter');
  await helper.getButton('I’m going').click();
  await expect(sender.app.getByText(/400\sm away/)).toBeVisible();

  await page.getByRole('button', { name: 'Phone 2', exact: true }).click();
  await page.getByRole('button', { name: 'To phone 1' }).click();
  await expect(sender.app.getByText(/[123]\d\d\sm away/)).toBeVisible();

  await sender.getButton('Cancel with PIN').click();
  for (const digit of '1234') {
    await sender.getButton(new RegExp(`^${digit}$`)).click();
  }
  await sender.getButton('End the alarm').click();

  await expect(sender.app.getByText('Your alarm has ended')).toBeVisible();
  await expect(helper.app.getByText('The alarm has ended')).toBeVisible();
  await expect(outOfRange.outputLog).toContainText('Silent so far');
});

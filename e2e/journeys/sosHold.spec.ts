import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

test.use({ reducedMotion: 'no-preference' });

/** Pauses the page's timers, so that a hold has an exact duration on any machine. */
async function hoverSosWithPausedClock({ page, app }: Phone) {
  await page.clock.install();
  await page.reload();
  const sosButton = app.getByRole('button', { name: /^SOS/ });
  await sosButton.hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  return sosButton;
}

async function pressSosWithPausedClock(phone: Phone) {
  const sosButton = await hoverSosWithPausedClock(phone);
  await phone.page.mouse.down();
  await expect(sosButton).toHaveText('3');
  return sosButton;
}

test('acceptance 2: a 2 s hold raises no alarm, and a 3 s hold raises one', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page, member } = phone;
  const sosButton = await pressSosWithPausedClock(phone);
  await page.clock.runFor(2000);
  await page.mouse.up();
  await page.clock.runFor(2000);
  await expect(sosButton).toHaveText('SOS');
  expect(await member.request('GET', '/alarms')).toEqual({ alarms: [] });

  await page.mouse.down();
  await page.clock.runFor(3000);
  await page.mouse.up();
  await page.clock.resume();
  await expect(phone.app.getByText('Alarm active')).toBeVisible();
  expect(await member.request('GET', '/alarms')).toMatchObject({
    alarms: [{ state: 'active' }],
  });
});

test('a finger that drifts 60 points, off the button, still raises the alarm', async ({
  openPhone,
}) => {
  const { page, app } = await openPhone();
  const box = await app.getByRole('button', { name: /^SOS/ }).boundingBox();
  const x = box!.x + box!.width / 2;
  const y = box!.y + box!.height - 30;
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y }],
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: [{ x, y: y + 60 }],
  });

  await expect(app.getByText('Alarm active')).toBeVisible();
});

test('a second finger neither cancels nor restarts the hold', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  const sosButton = await hoverSosWithPausedClock(phone);
  const box = (await sosButton.boundingBox())!;
  const first = { id: 1, x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const second = { ...first, id: 2, x: first.x + 40 };
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [first]);
  await page.clock.runFor(1000);
  await dispatchTouch('touchStart', [first, second]);
  await page.clock.runFor(1000);
  await dispatchTouch('touchEnd', [second]);
  await page.clock.runFor(1000);

  expect(await phone.getOutputs('vibration')).toContain('holdCompleted');
});

test('lifting outside the button cancels the hold', async ({ openPhone }) => {
  const phone = await openPhone();
  await pressSosWithPausedClock(phone);

  await phone.page.mouse.move(5, 400);
  await phone.page.mouse.up();
  await phone.page.clock.runFor(3000);

  expect(await phone.getOutputs('vibration')).toEqual(['tick']);
});

test('a call that takes the screen during the hold cancels it', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const sosButton = await pressSosWithPausedClock(phone);
  await phone.page.clock.runFor(1000);

  await phone.sendAppToBackground();
  await phone.page.clock.runFor(10_000);
  await phone.updateDevice({ appState: 'foreground' });
  await phone.page.clock.resume();

  await expect(sosButton).toHaveText('SOS');
  await expect(phone.app.getByText('Hold for 3 seconds')).toBeVisible();
  expect(await phone.getOutputs('vibration')).toEqual(['tick', 'tick']);
});

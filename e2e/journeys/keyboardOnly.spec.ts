import { createPermissions } from '@bavn/dev/web/device/deviceState';
import { offsetCoordinates } from '@bavn/protocol';
import { addCircleContact } from '../support/circle';
import { DISTRICT_CENTER, expect, test } from '../support/fixtures';
import {
  activateByKeyboard,
  enterPin,
  focusByKeyboard,
  pressButton,
} from '../support/keyboard';

const createPosition = northM => offsetCoordinates(DISTRICT_CENTER, { northM });

/** Presses Tab `tabCount` times, and returns the role of each region that had the focus. */
async function listFocusedRegions({ page }, tabCount) {
  const roles = new Set();
  for (let index = 0; index < tabCount; index++) {
    await page.keyboard.press('Tab');
    roles.add(
      await page.evaluate(
        () =>
          document.activeElement.closest(
            '[role=banner], [role=dialog], [role=main]',
          )?.role,
      ),
    );
  }
  return [...roles].filter(Boolean).sort();
}

test.use({ reducedMotion: 'no-preference' });

test('a member signs in', async ({ openFreshPhone }) => {
  const phone = await openFreshPhone({
    permissions: createPermissions('granted'),
  });

  await pressButton(phone, 'Log on with MitID');
  await phone.systemBrowser
    .getByRole('button', { name: 'Freja Lund' })
    .press('Enter', { noWaitAfter: true });

  await expect(phone.app.getByRole('button', { name: 'SOS' })).toBeVisible();
});

test('acceptance 6: the right PIN ends the alarm, and a going helper is told', async ({
  openPhone,
}) => {
  const helper = await openPhone({
    name: 'Mads Krogh',
    position: createPosition(400),
  });
  const sender = await openPhone({ name: 'Freja Lund' });
  await pressButton(sender, 'SOS');
  await pressButton(helper, /^Freja Lund needs help/);
  await expect(
    helper.app.getByRole('button', {
      name: /^400 m south .* Near Bavnebrogade/,
    }),
  ).toBeVisible();
  await pressButton(helper, 'I’m going');
  await expect(sender.app.getByText('Mads Krogh')).toBeVisible();
  await expect(sender.app.getByText('400 m away')).toBeVisible();
  const { alarms } = await sender.member.request('GET', '/alarms');

  await pressButton(sender, 'Cancel with PIN');
  await enterPin(sender, '1234');
  await pressButton(sender, 'End the alarm');

  await expect(sender.app.getByText('Your alarm has ended')).toBeVisible();
  await expect(
    helper.app.getByText('Freja Lund ended the alarm with the PIN'),
  ).toBeVisible();
  await expect.poll(() => helper.getOutputs('notification')).toHaveLength(2);
  expect(
    await sender.member.request('GET', `/alarms/${alarms[0].id}`),
  ).toMatchObject({ state: 'resolved_pin' });
});

test('acceptance 9: "I\'ve arrived" asks for the PIN, which ends the walk', async ({
  openPhone,
}) => {
  const walker = await openPhone();
  const follower = await openPhone({ name: 'Ida Skov' });
  await addCircleContact(walker.member, follower.member);
  await pressButton(walker, /^Walk home/);
  await focusByKeyboard(walker.app.getByRole('searchbox'));
  await walker.page.keyboard.insertText('bavnebrogade 14 b, 2. th');
  await pressButton(walker, /^Bavnebrogade 14B/);
  await expect(walker.app.getByText('Ida can follow')).toBeVisible();
  await pressButton(walker, 'Start');
  await pressButton(follower, /^Freja Walking now/);
  await expect(follower.app.getByText('To Bavnebrogade 14B')).toBeVisible();

  await pressButton(walker, 'I’ve arrived');
  await enterPin(walker, '1234');
  await pressButton(walker, 'End walk');

  await expect(walker.app.getByText('Your walk has ended')).toBeVisible();
  await expect(
    follower.app.getByText(/ended the walk with their PIN/),
  ).toBeVisible();
  await pressButton(walker, 'Done');
  await activateByKeyboard(walker.app.getByRole('tab', { name: 'History' }));
  await expect(
    walker.app.getByRole('button', { name: /^Walk, .* Arrived/ }),
  ).toBeVisible();
});

test('positions that reorder the helpers leave the focus where it is', async ({
  openPhone,
  createMember,
}) => {
  const phone = await openPhone();
  const mads = await createMember({ name: 'Mads Krogh' });
  const ida = await createMember({ name: 'Ida Skov' });
  await mads.reportPosition(createPosition(300));
  await ida.reportPosition(createPosition(400));
  const { id } = await phone.member.raiseAlarm();
  for (const helper of [mads, ida]) {
    await helper.request('PUT', `/alarms/${id}/response`, { state: 'going' });
  }
  const buttons = phone.app.getByRole('button', { name: /^Confirm safe/ });
  await expect(buttons.last()).toHaveAccessibleName(/Ida Skov/);
  await focusByKeyboard(buttons.first());

  await ida.reportPosition(createPosition(100));

  await expect(buttons.last()).toHaveAccessibleName(/Mads Krogh/);
  await expect(buttons.last()).toBeFocused();
});

test('a sheet confines the focus to itself and the 112 banner, then returns it', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await activateByKeyboard(phone.app.getByRole('tab', { name: 'Settings' }));
  await pressButton(phone, /^Language/);
  await expect(phone.app.getByRole('dialog')).toBeVisible();

  expect(await listFocusedRegions(phone, 12)).toEqual(['banner', 'dialog']);

  await pressButton(phone, 'Close');
  await expect(
    phone.app.getByRole('button', { name: /^Language/ }),
  ).toBeFocused();
  expect(await listFocusedRegions(phone, 12)).toContain('main');
});

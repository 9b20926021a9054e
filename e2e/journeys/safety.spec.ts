import { MINUTE_MS } from '@bavn/protocol';
import { createMisuseListing } from '@bavn/server/src/safety/misuseListing';
import { suspendMember } from '@bavn/server/src/safety/suspensions';
import { addCircleContact } from '../support/circle';
import { DISTRICT_CENTER, expect, test } from '../support/fixtures';
import { startWalk } from '../support/walks';

test('Home names a missing permission, and one tap requests it', async ({
  openPhone,
  createMember,
}) => {
  const phone = await openPhone({
    permissions: { unrestrictedBattery: 'requestable' },
    viewport: { width: 320, height: 568 },
  });

  await phone.tapButton('Allow: Battery use is restricted');
  await phone.tapButton(/^Your circle is empty/);
  await expect(
    phone.app.getByText('Allowed to run in your pocket'),
  ).toBeVisible();

  await addCircleContact(phone.member, await createMember());
  await expect(
    phone.app.getByRole('heading', { name: 'You are ready' }),
  ).toBeVisible();
});

test('each side reads the signals of the other in its own language', async ({
  openPhone,
}) => {
  const sender = await openPhone();
  const helper = await openPhone({ name: 'Mads Krogh', language: 'da' });
  await helper.member.reportPosition(DISTRICT_CENTER);
  await sender.member.raiseAlarm();
  await helper.tapButton(/^Freja Lund/);
  await helper.tapButton('Jeg er på vej');
  await expect(sender.app.getByText('Mads Krogh')).toBeVisible();

  await sender.tapButton('Signal');
  await sender.tapButton('Call 112 for me');
  await expect(sender.app.getByText('Sent', { exact: true })).toBeVisible();
  await sender.tapButton('Close');
  await expect(helper.app.getByText('Ring 112 for mig')).toBeVisible();
  await expect
    .poll(() => helper.getOutputs('notification'))
    .toContainEqual(expect.stringContaining('Freja Lund: Ring 112 for mig'));

  await helper.tapButton('Signal');
  await helper.tapButton('Jeg har ringet 112');
  await expect(sender.app.getByText('Mads has called 112')).toBeVisible();
});

test('a helper who is blocked during an alarm loses it at once', async ({
  openPhone,
}) => {
  const sender = await openPhone();
  const helper = await openPhone({ name: 'Mads Krogh' });
  await helper.member.reportPosition(DISTRICT_CENTER);
  await sender.member.raiseAlarm();
  await helper.tapButton(/Freja Lund needs help/);
  await helper.tapButton('I’m going');

  await sender.tapButton('Block: Mads Krogh');
  await sender.tapButton('Continue');
  await sender.typePin('1234');
  await sender.tapButton(/^Block$/);
  await sender.tapButton('Done');

  await expect(
    helper.app.getByText('This alarm is no longer available'),
  ).toBeVisible();
  await expect(sender.app.getByText(/Alarm active/)).toBeVisible();
  await expect(sender.app.getByText('Mads Krogh')).toBeHidden();
});

test('"Who can see me" blocks a contact and undoes the block', async ({
  openPhone,
  createMember,
}) => {
  const phone = await openPhone();
  await addCircleContact(
    phone.member,
    await createMember({ name: 'Mads Krogh' }),
  );
  await phone.app.getByRole('tab', { name: 'Settings' }).click();
  await phone.tapButton(/Who can see me/);
  await expect(
    phone.app.getByText('Mads Krogh, until you arrive.'),
  ).toBeVisible();

  await phone.tapButton(/Mads Krogh/);
  await phone.tapButton('Continue');
  await phone.typePin('1234');
  await phone.tapButton(/^Block$/);
  await phone.tapButton('Done');
  await expect(
    phone.app.getByText('Mads Krogh, until you arrive.'),
  ).toBeHidden();

  await phone.tapButton('Unblock: Mads Krogh');
  await phone.typePin('1234');
  await phone.tapButton(/^Unblock$/);
  await expect(
    phone.app.getByText('You have not blocked anyone.'),
  ).toBeVisible();
});

test('an unsent alarm offers a text message with the position', async ({
  openPhone,
}) => {
  const phone = await openPhone({ position: { lat: 55.6761, lng: 12.5683 } });
  await phone.setConnectivity('flightMode');
  await phone.holdSos();

  await phone.tapButton('Text my position');

  await expect
    .poll(() => phone.getOutputs('sms'))
    .toEqual([
      expect.stringMatching(
        /^I need help\..*: 55\.676\d\d, 12\.568\d\d \(within \d+ m\)\.$/,
      ),
    ]);
});

test('the sender reports a helper, whom the operator then suspends', async ({
  openPhone,
  createMember,
  server,
}) => {
  const { db, clock } = server.context;
  const member = await createMember();
  const helper = await createMember({ name: 'Mads Krogh' });
  await helper.reportPosition(DISTRICT_CENTER);
  const { id } = await member.raiseAlarm();
  await helper.request('PUT', `/alarms/${id}/response`, { state: 'going' });
  await member.request('POST', `/alarms/${id}/cancel`, { pin: '1234' });
  const phone = await openPhone({ member });

  await phone.app.getByRole('tab', { name: 'History' }).click();
  await phone.tapButton(/^Alarm, /);
  await phone.tapButton('Report or block');
  await phone.app.getByRole('radio', { name: /threatened/ }).click();
  await phone.tapButton('Send report');
  await expect(phone.app.getByText('Your report is sent')).toBeVisible();
  expect(await createMisuseListing(db, 1)).toContain(
    `about helper ${helper.id}`,
  );

  await suspendMember(db, helper.id, clock.now());
  const helperPhone = await openPhone({ member: helper });
  // The end notice takes precedence over the readiness card.
  await helperPhone.tapButton('Close');
  await expect(
    helperPhone.app.getByText('No alarms from strangers'),
  ).toBeVisible();
});

test('a recipient reports an alarm after its end', async ({
  openPhone,
  createMember,
  server,
}) => {
  const phone = await openPhone({ name: 'Mads Krogh' });
  const sender = await createMember();
  await addCircleContact(sender, phone.member);
  const { id } = await sender.raiseAlarm();
  await phone.tapButton(/Freja Lund needs help/);
  await sender.request('POST', `/alarms/${id}/cancel`, { pin: '1234' });

  await phone.tapButton('Report or block');
  await phone.app.getByRole('radio', { name: 'The alarm was false' }).click();
  await phone.tapButton('Send report');

  await expect(phone.app.getByText('Your report is sent')).toBeVisible();
  expect(await createMisuseListing(server.context.db, 1)).toContain(
    `false_alarm  alarm ${id}`,
  );
});

test('a follower is told when a walk loses contact, and when it returns', async ({
  openPhone,
  createMember,
  advanceClock,
}) => {
  const follower = await openPhone({ name: 'Ida Skov' });
  const walker = await createMember();
  await addCircleContact(walker, follower.member);
  await startWalk(walker);
  await walker.reportPosition(DISTRICT_CENTER);
  const warning = follower.app.getByText(
    /No position has come for over 5 minutes/,
  );

  await advanceClock(5 * MINUTE_MS);
  await follower.tapNotification(/Freja Lund is out of contact/);
  await expect(warning).toBeVisible();

  await walker.reportPosition(DISTRICT_CENTER);
  await expect(warning).toBeHidden();
  await expect
    .poll(() => follower.getOutputs('notification'))
    .toContainEqual(expect.stringContaining('Freja Lund is in contact again'));
});

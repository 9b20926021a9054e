import { REGULAR_PIN, submitPin } from '../support/duress';
import { expect, test } from '../support/fixtures';

test('practice has the hold, prompts, sound and PIN, and creates no alarm or recording', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  await phone.tapButton(/^Practise/);
  await phone.app.getByRole('button', { name: 'Practice SOS' }).hover();
  await phone.page.mouse.down();
  await expect(phone.app.getByText(/^In a real alarm/)).toBeVisible();
  await phone.page.mouse.up();

  await phone.tapButton('Hear the sound of an alarm');
  await expect
    .poll(() => phone.getDeviceState())
    .toMatchObject({
      notifications: [
        { channel: 'urgent', title: expect.stringMatching(/^Practice/) },
      ],
      backgroundTask: { isRecording: false },
    });
  await phone.tapButton('Cancel with PIN');
  await submitPin(phone, REGULAR_PIN, 'End practice');
  await phone.tapButton('Done');

  await expect(phone.app.getByRole('button', { name: /^SOS/ })).toBeVisible();
  expect(await phone.getOutputs('speech')).toEqual([
    'This is practice. In a real alarm you hear: Alarm sent.',
    'The practice has ended.',
  ]);
  expect(
    await server.context.db.selectFrom('alarms').select('id').execute(),
  ).toEqual([]);
});

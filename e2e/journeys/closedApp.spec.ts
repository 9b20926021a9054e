import { expect, test } from '../support/fixtures';

test('a push reaches a closed app, and its tap opens the alarm', async ({
  openPhone,
  createMember,
  server,
}) => {
  const sender = await createMember({ name: 'Freja Lund' });
  const helper = await openPhone({ name: 'Mads Krogh' });
  await expect(helper.app.getByText('You are ready')).toBeVisible();
  await expect
    .poll(() =>
      server.context.db
        .selectFrom('members')
        .select('pushToken')
        .where('id', '=', helper.member.id)
        .executeTakeFirst(),
    )
    .toEqual({ pushToken: expect.any(String) });
  await helper.closeApp();

  await sender.raiseAlarm();
  await helper.tapNotification('Freja Lund needs help');

  await expect(
    helper.app.getByRole('button', { name: 'I’m going' }),
  ).toBeVisible();
});

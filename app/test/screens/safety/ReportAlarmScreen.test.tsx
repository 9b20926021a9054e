import { screen, userEvent } from '@testing-library/react-native';
import {
  createEndEvent,
  createId,
  RECEIVED_ALARM_ID,
} from '../../support/alarmScenario';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { pressButton, renderSignedIn } from '../../support/renderSignedIn';

test('a report about a deleted account is refused without advice to retry', async () => {
  const { http, receiveEvent } = await renderSignedIn();
  http.setHandler(`POST /alarms/${RECEIVED_ALARM_ID}/misuse-reports`, () =>
    createErrorResponse('not_found'),
  );
  await receiveEvent(createEndEvent({ noticeId: createId(1) }));
  await pressButton(/ended the alarm/);
  await pressButton('Report or block');
  await userEvent.press(screen.getByRole('radio', { name: /was false/ }));

  await pressButton('Send report');

  expect(screen.getByText(/cannot be blocked or reported/)).toBeOnTheScreen();
});

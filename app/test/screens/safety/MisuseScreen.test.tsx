import { screen, userEvent } from '@testing-library/react-native';
import { alarmFetched, alarmRemoved } from '../../../src/store/actions';
import {
  createId,
  createReceivedAlarm,
  createResponse,
} from '../../support/alarmScenario';
import { pressButton, renderSignedIn } from '../../support/renderSignedIn';

test('an alarm without an end notice is listed only if the member answered it', async () => {
  const { dispatch } = await renderSignedIn();
  const answeredAlarm = createReceivedAlarm({
    response: createResponse('declined'),
  });
  const unansweredAlarm = createReceivedAlarm({
    id: createId(1),
    sender: { id: createId(2), displayName: 'Ida Skov' },
  });
  for (const alarm of [answeredAlarm, unansweredAlarm]) {
    await dispatch(alarmFetched(alarm));
    await dispatch(alarmRemoved(alarm.id));
  }

  await userEvent.press(screen.getByText('Settings'));
  await pressButton(/Report misuse/);

  expect(screen.getByText('Sofie Holm')).toBeOnTheScreen();
  expect(screen.queryByText('Ida Skov')).toBeNull();
});

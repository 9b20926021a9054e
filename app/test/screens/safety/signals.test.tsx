import { screen } from '@testing-library/react-native';
import { alarmFetched } from '../../../src/store/actions';
import { createOwnAlarm } from '../../support/alarmScenario';
import { pressButton, renderSignedIn } from '../../support/renderSignedIn';

async function renderSignalSheet() {
  const app = await renderSignedIn();
  await app.dispatch(alarmFetched(createOwnAlarm()));
  await pressButton('Signal');
  return app;
}

test('a signal whose request fails is not shown as sent', async () => {
  await renderSignalSheet();

  await pressButton(/I’m hurt/);

  expect(screen.getByText(/^Not confirmed/)).toBeOnTheScreen();
  expect(screen.queryByText('Sent')).toBeNull();
});

test('a signal whose response was lost is shown as sent after the next snapshot', async () => {
  const app = await renderSignalSheet();
  await pressButton(/I’m hurt/);

  await app.dispatch(
    alarmFetched(createOwnAlarm({ sentSignalKinds: ['hurt'] })),
  );

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(screen.queryByText(/^Not confirmed/)).toBeNull();
});

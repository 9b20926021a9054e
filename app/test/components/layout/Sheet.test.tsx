import { SECOND_MS } from '@bavn/protocol';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { alarmFetched } from '../../../src/store/actions';
import { createOwnAlarm } from '../../support/alarmScenario';
import {
  advanceRenderedTime,
  pressButton,
  renderSignedIn,
} from '../../support/renderSignedIn';

async function openSignalSheet() {
  const app = await renderSignedIn();
  const focusView = jest.spyOn(app.ports.screenReader, 'focusView');
  await app.dispatch(alarmFetched(createOwnAlarm()));
  await pressButton('Signal');
  return { focusView };
}

test('a sheet moves the screen reader to its title once', async () => {
  const { focusView } = await openSignalSheet();

  await advanceRenderedTime(5 * SECOND_MS);

  expect(focusView.mock.calls.map(([view]) => view.props.role)).toEqual([
    'heading',
  ]);
});

test('closing a sheet returns the screen reader to the control that opened it', async () => {
  const { focusView } = await openSignalSheet();
  await advanceRenderedTime(SECOND_MS);
  focusView.mockClear();

  await pressButton('Close');
  await advanceRenderedTime(5 * SECOND_MS);

  expect(
    focusView.mock.calls.map(([view]) => view.props.accessibilityLabel),
  ).toEqual(['Signal']);
});

test('a press just after a sheet closes cancels the return of the focus', async () => {
  const { focusView } = await openSignalSheet();
  await advanceRenderedTime(SECOND_MS);
  focusView.mockClear();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(screen.getByRole('button', { name: 'Mute spoken prompts' }));
  await advanceRenderedTime(5 * SECOND_MS);

  expect(focusView).not.toHaveBeenCalled();
});

test('a sheet that closes under a new screen does not move the screen reader', async () => {
  const app = await renderSignedIn();
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(/^Language/);
  await advanceRenderedTime(SECOND_MS);
  const focusView = jest.spyOn(app.ports.screenReader, 'focusView');

  await app.dispatch(alarmFetched(createOwnAlarm()));
  await advanceRenderedTime(5 * SECOND_MS);

  expect(screen.getByRole('button', { name: 'Cancel with PIN' })).toBeVisible();
  expect(focusView).not.toHaveBeenCalled();
});

test('a sheet hides the screen from the screen reader, but not the 112 banner', async () => {
  await openSignalSheet();

  expect(screen.queryByRole('button', { name: 'Cancel with PIN' })).toBeNull();
  expect(
    screen.getByRole('button', { name: /^Bavn does not replace 112/ }),
  ).toBeVisible();
});

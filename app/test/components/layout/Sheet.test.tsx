import { SECOND_MS } from '@bavn/protocol';
import { screen } from '@testing-library/react-native';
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

test('a sheet hides the screen from the screen reader, but not the 112 banner', async () => {
  await openSignalSheet();

  expect(screen.queryByRole('button', { name: 'Cancel with PIN' })).toBeNull();
  expect(
    screen.getByRole('button', { name: /^Bavn does not replace 112/ }),
  ).toBeVisible();
});

import { SECOND_MS } from '@bavn/protocol';
import { screen } from '@testing-library/react-native';
import { foregroundChanged } from '../../../src/store/slices/deviceSlice';
import {
  advanceRenderedTime,
  pressButton,
  renderSignedIn,
} from '../../support/renderSignedIn';

const querySosButton = () => screen.queryByRole('button', { name: 'SOS' });

test('the real SOS returns after 30 s without a hold', async () => {
  await renderSignedIn();
  await pressButton(/^Practise/);
  expect(querySosButton()).toBeNull();

  await advanceRenderedTime(30 * SECOND_MS);

  expect(querySosButton()).toBeOnTheScreen();
});

test('the real SOS returns when the app leaves the foreground', async () => {
  const { dispatch } = await renderSignedIn();
  await pressButton(/^Practise/);

  await dispatch(foregroundChanged(false));

  expect(querySosButton()).toBeOnTheScreen();
});

test('practice opens again after it has closed', async () => {
  await renderSignedIn();
  await pressButton(/^Practise/);
  await pressButton('Close practice');

  await pressButton(/^Practise/);

  expect(screen.getByText('This is practice')).toBeOnTheScreen();
});

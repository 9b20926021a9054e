import { SECOND_MS } from '@bavn/protocol';
import { screen } from '@testing-library/react-native';
import { foregroundChanged } from '../../../src/store/slices/deviceSlice';
import {
  advanceRenderedTime,
  pressButton,
  renderSignedIn,
} from '../../support/renderSignedIn';

const queryPracticeHeader = () => screen.queryByText('This is practice');

test('practice closes after 30 s without a hold', async () => {
  await renderSignedIn();
  await pressButton(/^Practise/);
  expect(queryPracticeHeader()).toBeOnTheScreen();

  await advanceRenderedTime(30 * SECOND_MS);

  expect(queryPracticeHeader()).toBeNull();
});

test('practice closes when the app leaves the foreground', async () => {
  const { dispatch } = await renderSignedIn();
  await pressButton(/^Practise/);

  await dispatch(foregroundChanged(false));

  expect(queryPracticeHeader()).toBeNull();
});

test('practice opens again after it has closed', async () => {
  await renderSignedIn();
  await pressButton(/^Practise/);
  await pressButton('Close practice');

  await pressButton(/^Practise/);

  expect(queryPracticeHeader()).toBeOnTheScreen();
});

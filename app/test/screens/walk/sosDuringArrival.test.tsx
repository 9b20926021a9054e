import { fireEvent, screen } from '@testing-library/react-native';
import { walkFetched } from '../../../src/store/slices/walksSlice';
import { createTimestamp } from '../../support/alarmScenario';
import { runningWalk } from '../../support/fixtures';
import {
  advanceRenderedTime,
  renderSignedIn,
} from '../../support/renderSignedIn';

let sosButton;
beforeEach(async () => {
  const app = await renderSignedIn();
  await app.dispatch(walkFetched(runningWalk));
  await advanceRenderedTime();
  sosButton = screen.getByRole('button', { name: /SOS/ });
  fireEvent(sosButton, 'accessibilityTap');
  await advanceRenderedTime(1000);
  await app.dispatch(
    walkFetched({
      ...runningWalk,
      state: 'arrived',
      arrivalMethod: 'geofence',
      endedAt: createTimestamp(),
    }),
  );
});

test('an SOS hold raises the alarm when the walk arrives during it', async () => {
  await advanceRenderedTime(2000);
  expect(screen.getByText('Sending alarm')).toBeVisible();
});

test('the arrival is shown once the hold is cancelled', async () => {
  fireEvent(sosButton, 'accessibilityTap');
  await advanceRenderedTime();
  expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
});

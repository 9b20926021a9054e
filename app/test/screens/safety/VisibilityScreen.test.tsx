import { screen, userEvent } from '@testing-library/react-native';
import { resyncRequested } from '../../../src/store/actions';
import { runningWalk } from '../../support/fixtures';
import { pressButton, renderSignedIn } from '../../support/renderSignedIn';

test('a walk with an empty circle is visible to nobody', async () => {
  const { http, dispatch } = await renderSignedIn();
  http.setHandler('GET /circle', () => ({ links: [] }));
  http.setHandler('GET /walks', () => ({ walks: [runningWalk] }));
  await dispatch(resyncRequested());

  await pressButton('Back');
  await userEvent.press(screen.getByText('Settings'));
  await pressButton(/Who can see me/);

  expect(screen.getByText(/^No member can see/)).toBeOnTheScreen();
});

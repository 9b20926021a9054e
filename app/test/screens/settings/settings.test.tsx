import { DAY_MS } from '@bavn/protocol';
import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { walkFetched } from '../../../src/store/slices/walksSlice';
import { createTimestamp } from '../../support/alarmScenario';
import {
  createFakeBilling,
  expiredMember,
  subscribedMember,
} from '../../support/billing';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { member, runningWalk } from '../../support/fixtures';
import {
  advanceRenderedTime,
  pressButton,
  renderSignedIn,
} from '../../support/renderSignedIn';

async function openSettings() {
  const app = await renderSignedIn();
  await userEvent.press(screen.getByText('Settings'));
  await advanceRenderedTime();
  return app;
}

async function activateSos(durationMs: number) {
  fireEvent(screen.getByRole('button', { name: 'SOS' }), 'accessibilityTap');
  await advanceRenderedTime(durationMs);
}

describe('Settings', () => {
  async function toggleRadius() {
    await userEvent.press(screen.getByRole('switch', { name: /^Alarms/ }));
    await advanceRenderedTime(1000);
  }

  test('turns the radius off on the server', async () => {
    const { http } = await openSettings();
    http.setHandler('PATCH /me', update => ({ ...member, ...update }));
    await toggleRadius();
    expect(http.getRequestBodies('PATCH /me')).toEqual([
      { alertRadiusKm: null },
    ]);
    expect(screen.getByText('Alarms nearby are off')).toBeVisible();
  });

  test('reverts a radius that was not saved, and says so', async () => {
    await openSettings();
    await toggleRadius();
    expect(screen.getByText(/Your change was not saved/)).toBeVisible();
    expect(screen.getByText('Alarms within 2 km')).toBeVisible();
  });

  test('explains a sign-out that is refused during a walk', async () => {
    const { http } = await openSettings();
    http.setHandler('DELETE /me/session', () =>
      createErrorResponse('walk_active'),
    );
    await pressButton('Log out');
    await pressButton('Log out');
    expect(screen.getByText(/Your walk is still running/)).toBeVisible();
  });
});

describe('a problem report', () => {
  async function submitReport(text: string) {
    await pressButton('Report a problem');
    fireEvent.changeText(screen.getByLabelText('What happened?'), text);
    await pressButton('Send report');
  }

  test('is sent with the app version', async () => {
    const { http, ports } = await openSettings();
    http.setHandler('POST /problem-reports', () => null);
    await submitReport('The map froze');
    expect(http.getRequestBodies('POST /problem-reports')).toEqual([
      { text: 'The map froze', appVersion: ports.deviceInfo.appVersion },
    ]);
    expect(screen.getByText('Your report has reached Bavn.')).toBeVisible();
  });

  test('is kept after a failure and after leaving the screen', async () => {
    await openSettings();
    await submitReport('The map froze');
    expect(screen.getByText(/Your report was not sent/)).toBeVisible();
    await pressButton('Back');
    await pressButton('Report a problem');
    expect(screen.getByDisplayValue('The map froze')).toBeVisible();
  });

  test('is not sent when it is blank', async () => {
    const { http } = await openSettings();
    await submitReport('  ');
    expect(screen.getByText('Describe the problem first.')).toBeVisible();
    expect(http.getRequestBodies('POST /problem-reports')).toEqual([]);
  });
});

describe('the paywall', () => {
  test('opens at the first touch once the server has confirmed expiry', async () => {
    const { http } = await renderSignedIn({ member: expiredMember });
    await activateSos(0);
    expect(screen.getByText(/No alarm was sent/)).toBeVisible();
    await advanceRenderedTime(4000);
    expect(http.getRequestBodies('POST /alarms')).toEqual([]);
  });

  test('opens when the server refuses an alarm', async () => {
    const { http } = await renderSignedIn();
    http.setHandler('POST /alarms', () =>
      createErrorResponse('subscription_expired'),
    );
    await activateSos(3000);
    await advanceRenderedTime(1000);
    expect(screen.getByText(/No alarm was sent/)).toBeVisible();
  });

  test('does not stop an alarm on a status from before the app was reopened', async () => {
    const app = await renderSignedIn({ member: expiredMember });
    act(() => app.setForeground(false));
    act(() => app.setForeground(true));
    await activateSos(3000);
    expect(screen.getByText('Sending alarm')).toBeVisible();
  });

  test('does not stop an alarm from Home during a running walk', async () => {
    const app = await renderSignedIn({ member: expiredMember });
    await app.dispatch(walkFetched(runningWalk));
    await pressButton('Back');
    await activateSos(3000);
    expect(screen.getByText('Sending alarm')).toBeVisible();
  });

  test('offers the dial and no purchase in a build without a store', async () => {
    await renderSignedIn({ member: expiredMember, ports: { billing: null } });
    await activateSos(0);
    await advanceRenderedTime(1000);
    expect(screen.getByText(/The store cannot be reached/)).toBeVisible();
    expect(screen.getAllByText('Call 112')).toHaveLength(2);
    expect(screen.queryByText('Subscribe')).toBeNull();
  });

  test('closes after a restored purchase', async () => {
    const billing = createFakeBilling();
    billing.restore.mockResolvedValue({ proof: 'store-proof' });
    const { http } = await renderSignedIn({
      member: expiredMember,
      ports: { billing },
    });
    http.setHandler('PUT /me/subscription', () => subscribedMember);
    await activateSos(0);
    await pressButton('Restore purchase');
    expect(screen.getByText('Yearly plan')).toBeVisible();
  });
});

test('Home warns in the last week, and the warning opens the plans', async () => {
  await renderSignedIn({
    member: { ...member, trialEndsAt: createTimestamp(3 * DAY_MS) },
    ports: { billing: createFakeBilling() },
  });
  await pressButton(/^See plans: Subscribe by/);
  expect(await screen.findByText('249 kr.')).toBeVisible();
});

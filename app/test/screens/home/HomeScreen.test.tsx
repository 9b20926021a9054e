import { DAY_MS } from '@bavn/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { socketClosed } from '../../../src/store/slices/connectionSlice';
import { presenceStalenessChanged } from '../../../src/store/slices/ownPositionSlice';
import { permissionsChecked } from '../../../src/store/slices/permissionsSlice';
import {
  createEndEvent,
  createId,
  createPosition,
  createReceivedAlarm,
  createResponse,
  createTimestamp,
} from '../../support/alarmScenario';
import { member } from '../../support/fixtures';
import {
  advanceRenderedTime,
  pressButton,
  renderSignedIn,
} from '../../support/renderSignedIn';

function createAlarmEvent(displayName: string, northM: number, overrides = {}) {
  const alarm = createReceivedAlarm({
    id: createId(northM),
    sender: { id: createId(northM + 1), displayName },
    lastLocation: createPosition({ northM }),
    ...overrides,
  });
  return { type: 'alarm.new', alarm };
}

function activateSosWithScreenReader() {
  fireEvent(screen.getByRole('button', { name: /SOS/ }), 'accessibilityTap');
}

describe('SOS with a screen reader', () => {
  test('raises the alarm after 3 s, and no sooner', async () => {
    await renderSignedIn();
    activateSosWithScreenReader();
    await advanceRenderedTime(2999);
    expect(screen.getByText('Counting down')).toBeVisible();
    await advanceRenderedTime(1);
    expect(screen.getByText('Sending alarm')).toBeVisible();
  });

  test('is cancelled by a second activation', async () => {
    await renderSignedIn();
    activateSosWithScreenReader();
    await advanceRenderedTime(2000);
    activateSosWithScreenReader();
    await advanceRenderedTime(3000);
    expect(screen.getByText('Hold for 3 seconds')).toBeVisible();
  });

  test('is cancelled when the app leaves the foreground', async () => {
    const app = await renderSignedIn();
    activateSosWithScreenReader();
    act(() => app.setForeground(false));
    await advanceRenderedTime(3000);
    expect(screen.getByText('Hold for 3 seconds')).toBeVisible();
  });
});

describe('the top slot', () => {
  test('shows the nearest alarm, and lists the others', async () => {
    const app = await renderSignedIn();
    await app.receiveEvent(createAlarmEvent('Karen Lund', 900));
    await app.receiveEvent(createAlarmEvent('Ida Skov', 300));
    expect(screen.getByText('Ida Skov needs help')).toBeVisible();
    await pressButton(/^1 more/);
    await pressButton(/Karen Lund needs help/);
    expect(screen.getByRole('button', { name: /900 m north/ })).toBeVisible();
  });

  test.each([
    ['blocked', [['Ida Skov needs help']]],
    ['granted', []],
  ])('with notifications %s, announces %j', async (notifications, expected) => {
    const app = await renderSignedIn();
    const statuses = await app.ports.permissions.checkAll();
    await app.dispatch(permissionsChecked({ ...statuses, notifications }));
    const announce = jest.spyOn(app.ports.screenReader, 'announce');
    await app.receiveEvent(createAlarmEvent('Ida Skov', 300));
    expect(announce.mock.calls).toEqual(expected);
  });

  test('puts an unanswered alarm before a nearer, declined one', async () => {
    const app = await renderSignedIn();
    const response = createResponse('declined');
    await app.receiveEvent(createAlarmEvent('Ida Skov', 300, { response }));
    await app.receiveEvent(createAlarmEvent('Karen Lund', 900));
    expect(screen.getByText('Karen Lund needs help')).toBeVisible();
  });

  test('marks the alarm that she has set off to', async () => {
    const app = await renderSignedIn();
    const response = createResponse('going');
    await app.receiveEvent(createAlarmEvent('Ida Skov', 300, { response }));
    expect(screen.getByText('You are helping · 300 m away')).toBeVisible();
  });

  test('updates a distance without re-rendering SOS', async () => {
    const app = await renderSignedIn();
    await app.receiveEvent(createAlarmEvent('Ida Skov', 300));
    const initialProps = screen.getByText('SOS').props;
    await app.receiveEvent({
      type: 'location.updated',
      parentType: 'alarm',
      parentId: createId(300),
      location: createPosition({ northM: 200 }),
    });
    expect(screen.getByText(/^200 m away/)).toBeVisible();
    expect(screen.getByText('SOS').props).toBe(initialProps);
  });

  test('shows an end notice until it is closed', async () => {
    const app = await renderSignedIn();
    await app.receiveEvent(createEndEvent({ noticeId: createId(7) }));
    expect(screen.getByText('Sofie Holm ended the alarm')).toBeVisible();
    await pressButton('Close');
    expect(screen.getByText('Alarms within 2 km reach you')).toBeVisible();
  });

  test.each([
    ['No connection to Bavn', socketClosed()],
    ['Your position is too old', presenceStalenessChanged(true)],
    ['Location is not allowed', permissionsChecked({ location: 'blocked' })],
  ])('says "%s" when alarms may not arrive', async (expectedTitle, action) => {
    const app = await renderSignedIn();
    await app.dispatch(action);
    expect(screen.getByText(expectedTitle)).toBeVisible();
  });
});

test('without location access, SOS does not promise members nearby', async () => {
  const app = await renderSignedIn();
  await app.dispatch(permissionsChecked({ location: 'blocked' }));
  expect(screen.getByText('Alerts only your circle')).toBeVisible();
});

test.each([
  [74, 'Free for 74 more days'],
  [0.5, 'Last free day'],
  [-1, 'No subscription'],
])(
  'with %d trial days left, the pill reads "%s"',
  async (dayCount, expected) => {
    const trialEndsAt = createTimestamp(dayCount * DAY_MS);
    await renderSignedIn({ member: { ...member, trialEndsAt } });
    expect(screen.getByText(expected)).toBeVisible();
  },
);

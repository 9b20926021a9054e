import { offsetCoordinates, SECOND_MS } from '@bavn/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { raiseAlarm } from '../../src/services/alarm/sosCommands';
import { walkFetched } from '../../src/store/slices/walksSlice';
import {
  createHelper,
  createOwnAlarm,
  createPosition,
  createReceivedAlarm,
  ORIGIN,
  RECEIVED_ALARM_ID,
} from '../support/alarmScenario';
import { runningWalk } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { advanceRenderedTime, renderSignedIn } from '../support/renderSignedIn';
import { createTestDevice } from '../support/testDevice';

test('after a launch, SOS sends the alarm before any request has been answered', async () => {
  const device = createTestDevice();
  await device.launchSignedIn();
  device.ports.network.fetch = request => {
    device.http.fetch(request).catch(() => {});
    return new Promise(() => {});
  };
  await renderApp(await device.launchApp());

  fireEvent(screen.getByRole('button', { name: /SOS/ }), 'accessibilityTap');
  await advanceRenderedTime(3 * SECOND_MS);

  expect(device.http.getRequestBodies('POST /alarms')).toHaveLength(1);
});

/** A host element gets a new props object whenever the component that owns it renders. */
async function compareTexts(update: () => Promise<void>) {
  const listTextProps = () => screen.getAllByText(/\w/).map(text => text.props);
  const initialProps = new Set(listTextProps());
  await update();
  const texts = { rerendered: [], unchanged: [] };
  for (const props of listTextProps()) {
    texts[initialProps.has(props) ? 'unchanged' : 'rerendered'].push(
      props.children,
    );
  }
  return texts;
}

async function moveDevice(app, northM: number) {
  const coordinates = offsetCoordinates(ORIGIN, { northM });
  act(() =>
    app.emitFix({ ...coordinates, accuracyM: 10, timestampMs: Date.now() + 1 }),
  );
  await advanceRenderedTime();
}

function receivePosition(app, parentType: string, parentId: string) {
  const location = createPosition({ northM: 200, offsetMs: 1 });
  return app.receiveEvent({
    type: 'location.updated',
    parentType,
    parentId,
    location,
  });
}

async function openNotification(app, kind: string, id: string) {
  act(() => app.tapNotification({ kind, id }));
  await advanceRenderedTime();
}

async function renderWithNearbyAlarm() {
  const app = await renderSignedIn();
  const alarm = createReceivedAlarm({
    lastLocation: createPosition({ northM: 300 }),
  });
  await app.receiveEvent({ type: 'alarm.new', alarm });
  return app;
}

describe('a position re-renders only the components that show it', () => {
  test('her own, on Home', async () => {
    const app = await renderSignedIn();
    const texts = await compareTexts(() => moveDevice(app, 100));
    expect(texts.rerendered).toEqual([]);
  });

  test("a sender's, on Home", async () => {
    const app = await renderWithNearbyAlarm();
    const texts = await compareTexts(() =>
      receivePosition(app, 'alarm', RECEIVED_ALARM_ID),
    );
    expect(texts.rerendered).toContain('200 m away · just now');
    expect(texts.unchanged).toEqual(
      expect.arrayContaining(['SOS', 'Hold for 3 seconds']),
    );
  });

  test("a sender's, on Alarm Detail", async () => {
    const app = await renderWithNearbyAlarm();
    await openNotification(app, 'alarm', RECEIVED_ALARM_ID);
    const texts = await compareTexts(() =>
      receivePosition(app, 'alarm', RECEIVED_ALARM_ID),
    );
    expect(texts.rerendered).toContain('200 m north');
    expect(texts.unchanged).toEqual(
      expect.arrayContaining(['Alarm nearby', 'Sofie Holm', 'I’m going']),
    );
  });

  test('her own, on Active Alarm', async () => {
    const app = await renderSignedIn();
    const helper = createHelper({ location: createPosition({ northM: 300 }) });
    app.http.setHandler('POST /alarms', ({ id }) =>
      createOwnAlarm({ id, goingCount: 1, helpers: [helper] }),
    );
    await app.dispatch(raiseAlarm());
    const texts = await compareTexts(() => moveDevice(app, 100));
    expect(texts.rerendered).toContain('200 m away · about 3 min');
    expect(texts.unchanged).toEqual(
      expect.arrayContaining(['Cancel with PIN']),
    );
  });

  test('her own, on Active Walk', async () => {
    const app = await renderSignedIn();
    await app.dispatch(walkFetched(runningWalk));
    await openNotification(app, 'walk', runningWalk.id);
    const texts = await compareTexts(async () => {
      await moveDevice(app, 200);
      await receivePosition(app, 'walk', runningWalk.id);
    });
    expect(texts.rerendered).toContain('260 m north-east');
    expect(texts.unchanged).toEqual(
      expect.arrayContaining(['Your walk', 'SOS', 'I’ve arrived']),
    );
  });

  test("a walker's, on Follow Walk", async () => {
    const app = await renderSignedIn();
    await app.dispatch(walkFetched({ ...runningWalk, role: 'follower' }));
    await openNotification(app, 'walk', runningWalk.id);
    const texts = await compareTexts(() =>
      receivePosition(app, 'walk', runningWalk.id),
    );
    expect(texts.rerendered).toContain('260 m from the last position');
    expect(texts.unchanged).toEqual(
      expect.arrayContaining(['Follow walk', 'Freja Lund']),
    );
  });
});

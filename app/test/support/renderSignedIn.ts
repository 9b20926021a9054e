import { act, screen, userEvent } from '@testing-library/react-native';
import { serverEventReceived } from '../../src/store/actions';
import { ORIGIN } from './alarmScenario';
import { member as defaultMember } from './fixtures';
import { renderApp } from './renderApp';
import { advanceTime, createTestDevice } from './testDevice';

/** Renders the app for a member who is connected and positioned at `ORIGIN`. */
export async function renderSignedIn({
  member = defaultMember,
  ports = {},
  hasFix = true,
} = {}) {
  const device = createTestDevice(ports);
  const runtime = await device.launchSignedIn(member);
  device.socket.connections.at(-1).options.onOpen();
  if (hasFix) {
    device.emitFix({ ...ORIGIN, accuracyM: 10, timestampMs: Date.now() });
  }
  await renderApp(runtime);

  function dispatch(action) {
    return act(async () => {
      runtime.store.dispatch(action);
      await advanceTime();
    });
  }

  return {
    ...device,
    dispatch,
    receiveEvent: event => dispatch(serverEventReceived(event)),
  };
}

export function advanceRenderedTime(durationMs = 0) {
  return act(() => advanceTime(durationMs));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceRenderedTime();
}

import { HOUR_MS, SECOND_MS, SERVER_TIME_HEADER } from '@bavn/protocol';
import { createInMemoryPorts } from '../../../dev/inMemory/createInMemoryPorts';
import { alarmsApi } from '../../src/api/alarmsApi';
import { sessionStarted } from '../../src/store/actions';
import { createRuntime } from '../../src/store/createRuntime';
import { tokenLoaded } from '../../src/store/slices/credentialsSlice';
import { createErrorResponse } from '../support/fakeHttpServer';
import { member } from '../support/fixtures';

let store;
let fetchResponse;
const sendRequest = () =>
  store.dispatch(alarmsApi.endpoints.listOpenAlarms.initiate());

beforeEach(async () => {
  const { ports } = createInMemoryPorts();
  fetchResponse = jest.spyOn(ports.network, 'fetch');
  store = createRuntime(ports).store;
  await jest.advanceTimersByTimeAsync(0);
  store.dispatch(sessionStarted({ token: 'session-token', member }));
});

test('sends the token in the authorization header', async () => {
  await sendRequest();

  const [request] = fetchResponse.mock.lastCall;
  expect(request.headers.get('authorization')).toBe('Bearer session-token');
});

test('samples the server clock', async () => {
  const headers = {
    [SERVER_TIME_HEADER]: new Date(Date.now() + HOUR_MS).toISOString(),
  };
  fetchResponse.mockResolvedValue(new Response('{}', { headers }));

  await sendRequest();

  expect(store.getState().serverClock.offsetMs).toBe(HOUR_MS);
});

test("returns the server's error with its details", async () => {
  fetchResponse.mockResolvedValue(
    createErrorResponse('pin_wrong', { remainingAttempts: 2 }),
  );

  expect((await sendRequest()).error).toMatchObject({
    code: 'pin_wrong',
    remainingAttempts: 2,
  });
});

test.each([200, 401, 502])(
  "a proxy's %i is a network failure",
  async status => {
    fetchResponse.mockResolvedValue(new Response('{}', { status }));

    expect((await sendRequest()).error.code).toBe('network');
    expect(store.getState().session.member).toEqual(member);
  },
);

test('a request times out after 15 s', async () => {
  fetchResponse.mockImplementation(
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );

  const request = sendRequest();
  await jest.advanceTimersByTimeAsync(15 * SECOND_MS);

  expect((await request).error.code).toBe('network');
});

test('a refused token ends the session', async () => {
  fetchResponse.mockResolvedValue(createErrorResponse('unauthenticated'));

  await sendRequest();

  expect(store.getState().session.endReason).toBe('revoked');
});

test('the refusal of a previous token does not end the new session', async () => {
  fetchResponse.mockImplementation(async () => {
    store.dispatch(tokenLoaded('new-token'));
    return createErrorResponse('unauthenticated');
  });

  await sendRequest();

  expect(store.getState().session.member).toEqual(member);
});

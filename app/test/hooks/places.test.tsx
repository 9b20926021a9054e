import { offsetCoordinates } from '@bavn/protocol';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useNearestPlace } from '../../src/hooks/useNearestPlace';
import { useWalkingRoute } from '../../src/hooks/useWalkingRoute';
import { advanceTime, createTestDevice } from '../support/testDevice';

const getPosition = (northM: number) =>
  offsetCoordinates({ lat: 55.6761, lng: 12.5683 }, { northM });

/** Renders `useResult` at the origin. Only the first request to `route` is answered. */
async function renderMovingHook(useResult, route: string, createResponse) {
  const { http, launchSignedIn } = createTestDevice();
  http.setHandler(route, createResponse);
  const { store } = await launchSignedIn();
  const { result, rerender } = renderHook(useResult, {
    initialProps: getPosition(0),
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await act(() => advanceTime(100));
  http.setHandler(route, () => new Promise(() => {}));
  return {
    result,
    countRequests: () => http.getRequestBodies(route).length,
    async moveNorth(northM: number) {
      rerender(getPosition(northM));
      await act(() => advanceTime(100));
    },
  };
}

describe.each([
  {
    name: 'useNearestPlace',
    useResult: useNearestPlace,
    route: 'POST /places/nearest',
    createResponse: position => ({
      place: { ...position, name: 'Elmegade 14' },
    }),
    expected: { name: 'Elmegade 14' },
  },
  {
    name: 'useWalkingRoute',
    useResult: from => useWalkingRoute(from, getPosition(900)),
    route: 'POST /routes',
    createResponse: ({ from, to }) => ({ path: [from, to], distanceM: 900 }),
    expected: { distanceM: 900 },
  },
])('$name', ({ useResult, route, createResponse, expected }) => {
  test('does not refetch for GPS jitter', async () => {
    const hook = await renderMovingHook(useResult, route, createResponse);
    await hook.moveNorth(10);
    expect(hook.countRequests()).toBe(1);
  });

  test('refetches after real movement', async () => {
    const hook = await renderMovingHook(useResult, route, createResponse);
    await hook.moveNorth(30);
    expect(hook.countRequests()).toBe(2);
  });

  test('keeps its result while it refetches nearby', async () => {
    const hook = await renderMovingHook(useResult, route, createResponse);
    await hook.moveNorth(30);
    expect(hook.result.current).toMatchObject(expected);
  });

  test('drops a result that the position has left behind', async () => {
    const hook = await renderMovingHook(useResult, route, createResponse);
    await hook.moveNorth(200);
    expect(hook.result.current).toBeNull();
  });
});

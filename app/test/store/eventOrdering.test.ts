import { SECOND_MS } from '@bavn/protocol';
import fc from 'fast-check';
import { serverEventReceived } from '../../src/store/actions';
import { rootReducer } from '../../src/store/rootReducer';
import { selectReceivedAlarm } from '../../src/store/selectors/alarmSelectors';
import {
  createEndEvent,
  createOwnAlarm,
  createPosition,
  createReceivedAlarm,
  createResponse,
  createTimestamp,
  RECEIVED_ALARM_ID,
} from '../support/alarmScenario';

function reduceEvents(events) {
  return events.reduce(
    (state, event) => rootReducer(state, serverEventReceived(event)),
    undefined,
  );
}

/** Checks the state after `events`, each delivered twice, in random orders. */
function assertInAnyOrder(events, checkState) {
  const deliveries = [...events, ...events];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(deliveries, { minLength: deliveries.length }),
      orderedEvents => checkState(reduceEvents(orderedEvents)),
    ),
  );
}

function createLocationEvent(offsetS) {
  return {
    type: 'location.updated',
    parentType: 'alarm',
    parentId: RECEIVED_ALARM_ID,
    location: createPosition({
      northM: offsetS,
      offsetMs: offsetS * SECOND_MS,
    }),
  };
}

function createResponseEvent(offsetS, state, overrides = {}) {
  return {
    type: 'response.updated',
    alarm: createReceivedAlarm({
      readAt: createTimestamp(offsetS * SECOND_MS),
      response: createResponse(state),
      ...overrides,
    }),
  };
}

function createProgressEvent(offsetS, goingCount) {
  return {
    type: 'alarm.updated',
    alarmId: RECEIVED_ALARM_ID,
    readAt: createTimestamp(offsetS * SECOND_MS),
    progress: { goingCount },
  };
}

test('a received alarm has the newest position, response and count in any order', () => {
  const firstEvent = { type: 'alarm.new', alarm: createReceivedAlarm() };
  const laterEvents = [
    firstEvent,
    createLocationEvent(10),
    createLocationEvent(10),
    createLocationEvent(30),
    createResponseEvent(5, 'going'),
    createResponseEvent(20, 'arrived'),
    createProgressEvent(15, 2),
    createProgressEvent(25, 4),
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(laterEvents, { minLength: laterEvents.length }),
      events => {
        const state = reduceEvents([firstEvent, ...events]);

        expect(selectReceivedAlarm(state, RECEIVED_ALARM_ID)).toMatchObject({
          lastLocation: createLocationEvent(30).location,
          response: { state: 'arrived' },
          goingCount: 4,
        });
      },
    ),
  );
});

test('an ended alarm stays ended in any order', () => {
  const events = [
    { type: 'alarm.new', alarm: createReceivedAlarm() },
    createResponseEvent(5, 'going'),
    createLocationEvent(10),
    createEndEvent(),
  ];

  assertInAnyOrder(events, ({ alarms }) => {
    expect(alarms.activeById).toEqual({});
    expect(alarms.ended).toHaveLength(1);
  });
});

test('"Can\'t help" removes the live position outside the circle', () => {
  const state = reduceEvents([
    { type: 'alarm.new', alarm: createReceivedAlarm() },
    createResponseEvent(5, 'declined', { lastLocation: null }),
    createLocationEvent(4),
  ]);

  expect(selectReceivedAlarm(state, RECEIVED_ALARM_ID).lastLocation).toBeNull();
});

describe('her own alarm', () => {
  const createSnapshotEvents = () =>
    [1, 2, 3].map(reachedCount => ({
      type: 'response.updated',
      alarm: createOwnAlarm({
        reachedCount,
        readAt: createTimestamp(reachedCount),
      }),
    }));

  test('shows the newest snapshot in any order', () => {
    assertInAnyOrder(createSnapshotEvents(), ({ sos }) => {
      expect(sos.alarm.reachedCount).toBe(3);
    });
  });

  test('stays ended in any order', () => {
    const endEvent = createEndEvent({ alarmId: createOwnAlarm().id });

    assertInAnyOrder([...createSnapshotEvents(), endEvent], ({ sos }) => {
      expect(sos.attempt).toBeNull();
    });
  });
});

import { SECOND_MS } from '@bavn/protocol';
import { alarmFetched } from '../../src/store/actions';
import {
  createHelper,
  createId,
  createOwnAlarm,
  createPosition,
} from '../support/alarmScenario';
import {
  advanceRenderedTime,
  pressButton,
  renderSignedIn,
} from '../support/renderSignedIn';

const createMikkel = northM =>
  createHelper({ location: createPosition({ northM }) });
const createIda = northM =>
  createHelper({
    id: createId(4),
    displayName: 'Ida Skov',
    location: createPosition({ northM }),
  });

async function renderActiveAlarm() {
  const announcements: string[] = [];
  const screenReader = {
    isEnabled: async () => true,
    announce: text => announcements.push(text),
  };
  const app = await renderSignedIn({ ports: { screenReader } });
  await app.dispatch(alarmFetched(createOwnAlarm()));
  return {
    /** Returns the announcements since the previous call. */
    takeAnnouncements: () => announcements.splice(0),
    async receiveHelpers(...helpers) {
      await advanceRenderedTime(5 * SECOND_MS);
      await app.dispatch(
        alarmFetched(createOwnAlarm({ helpers, goingCount: helpers.length })),
      );
    },
  };
}

test('each change of an alarm is announced once', async () => {
  const { receiveHelpers, takeAnnouncements } = await renderActiveAlarm();

  await receiveHelpers(createMikkel(400));
  await receiveHelpers(createMikkel(300));

  expect(takeAnnouncements()).toEqual([
    'Alarm active',
    'Waiting for someone to answer',
    '1 person is on the way',
    'Mikkel Berg is on the way.',
  ]);
});

test('a helper who overtakes another is not announced', async () => {
  const { receiveHelpers, takeAnnouncements } = await renderActiveAlarm();
  await receiveHelpers(createMikkel(300), createIda(400));
  takeAnnouncements();

  await receiveHelpers(createIda(200), createMikkel(300));

  expect(takeAnnouncements()).toEqual([]);
});

test('a covered screen announces its changes only when it regains focus', async () => {
  const { receiveHelpers, takeAnnouncements } = await renderActiveAlarm();
  await pressButton('Cancel with PIN');
  takeAnnouncements();

  await receiveHelpers(createMikkel(400));
  expect(takeAnnouncements()).toEqual([]);

  await pressButton('Back');
  expect(takeAnnouncements()).toEqual([
    '1 person is on the way',
    'Mikkel Berg is on the way.',
  ]);
});

test('returning to an unchanged screen repeats nothing', async () => {
  const { takeAnnouncements } = await renderActiveAlarm();
  await pressButton('Cancel with PIN');
  takeAnnouncements();

  await pressButton('Back');

  expect(takeAnnouncements()).toEqual([]);
});

import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createPermissions } from '@bavn/dev/web/device/deviceState';
import { APP_STATE_KEY } from '@bavn/dev/web/device/storageKeys';
import { HOUR_MS } from '@bavn/protocol';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { signInAs } from '../support/signIn';
import type { TemporaryDevServer } from '@bavn/dev/test/support/temporaryDevServer';

function listStoredChunks(server: TemporaryDevServer) {
  return server.context.db
    .selectFrom('recordings')
    .selectAll()
    .orderBy('seq')
    .execute();
}

async function readQueues(phone: Phone) {
  const state = JSON.parse((await phone.getStoredItems())[APP_STATE_KEY]);
  const [recording] = Object.values(JSON.parse(state.uploads).recordings);
  return {
    chunks: recording.queue,
    chunkCount: recording.chunkCount,
    points: JSON.parse(state.tracking).queue,
  };
}

async function endAlarmAndOpenHistory(phone: Phone) {
  await phone.tapButton('Cancel with PIN');
  await phone.typePin('1234');
  await phone.tapButton('End the alarm');
  await phone.app.getByRole('tab', { name: 'History' }).click();
  await phone.tapButton(/^Alarm, /);
}

function isPlaying(phone: Phone, tagName: 'audio' | 'video') {
  return phone.app
    .locator(tagName)
    .evaluateAll((elements: HTMLMediaElement[]) =>
      elements.some(({ paused, currentTime }) => !paused && currentTime > 0),
    );
}

async function expectPlayback(phone: Phone) {
  await phone.tapButton('Play the recording');
  await expect.poll(() => isPlaying(phone, 'audio')).toBe(true);
  await expect.poll(() => isPlaying(phone, 'video')).toBe(true);
}

test('a recording outlives 30 s offline and a restart, plays, is saved and is deleted', async ({
  openPhone,
  server,
  advanceClock,
}) => {
  const phone = await openPhone();

  await test.step('every chunk and point is stored once', async () => {
    await phone.holdSos();
    await expect(phone.app.getByText('Alarm active')).toBeVisible();
    await phone.setConnectivity('flightMode');
    await expect
      .poll(async () => (await readQueues(phone)).chunks.length, {
        timeout: 60_000,
      })
      .toBeGreaterThanOrEqual(6);
    await phone.closeApp();
    const { points } = await readQueues(phone);
    await phone.openApp();
    await phone.setConnectivity('online');
    await expect(
      phone.app.getByText(/Recording sound and video · \d\d:\d\d saved/),
    ).toBeVisible();
    await endAlarmAndOpenHistory(phone);
    await expect
      .poll(() => readQueues(phone))
      .toMatchObject({ chunks: [], points: [] });

    const { chunkCount } = await readQueues(phone);
    expect((await listStoredChunks(server)).map(({ seq }) => seq)).toEqual(
      Array.from({ length: chunkCount }, (_, index) => index + 1),
    );
    const queuedTimesMs = points.map(({ at }) => Date.parse(at));
    const storedPoints = await server.context.db
      .selectFrom('locationPoints')
      .select('at')
      .where('deviceTimeMs', 'in', queuedTimesMs)
      .execute();
    expect(points.length).toBeGreaterThan(3);
    expect(storedPoints).toHaveLength(points.length);
  });

  await test.step('the chunks play as one recording', async () => {
    await expectPlayback(phone);
    const slider = phone.app.getByRole('slider');
    const getPositionS = async () =>
      Number(await slider.getAttribute('aria-valuenow'));
    const durationS = Number(await slider.getAttribute('aria-valuemax'));
    await phone.tapButton('Pause the recording');
    await slider.click();
    await expect.poll(getPositionS).toBeGreaterThanOrEqual(durationS / 2 - 1);
    await expectPlayback(phone);
    await expect.poll(getPositionS).toBeGreaterThan(durationS / 2 + 10);
  });

  await test.step('the copy holds every chunk, with valid checksums', async () => {
    const downloadEvent = phone.page.waitForEvent('download');
    await phone.tapButton('Save a copy');
    const download = await downloadEvent;
    const { SHA256SUMS, ...entries } = unzipSync(
      await readFile(await download.path()),
    );
    const checksums = strFromU8(SHA256SUMS);
    for (const [name, bytes] of Object.entries(entries).filter(
      ([name]) => !name.endsWith('/'),
    )) {
      expect(checksums).toContain(
        `${createHash('sha256').update(bytes).digest('hex')}  ${name}`,
      );
    }
    for (const { sha256 } of await listStoredChunks(server)) {
      expect(checksums).toContain(sha256);
    }
  });

  await test.step('a reminder precedes the deletion', async () => {
    await advanceClock(43 * HOUR_MS);
    await phone.tapNotification(/Your recording is deleted soon/);
    await expect(phone.app.getByText(/^Deleted in 4 h/)).toBeVisible();
    await advanceClock(5 * HOUR_MS);
    await expect(phone.app.getByText(/deleted 48 hours after/)).toBeVisible();
    expect(await listStoredChunks(server)).toEqual([]);
  });
});

test('a lost phone uploads after a sign-in on another, where its chunks then play', async ({
  openFreshPhone,
  server,
}) => {
  async function openSignedInPhone() {
    const phone = await openFreshPhone({
      permissions: createPermissions('granted'),
    });
    await signInAs(phone, 'Freja Lund');
    return phone;
  }
  const countChunks = async () => (await listStoredChunks(server)).length;

  const lostPhone = await openSignedInPhone();
  await lostPhone.holdSos();
  await expect(lostPhone.app.getByText('Alarm active')).toBeVisible();

  const otherPhone = await openSignedInPhone();
  await expect(
    otherPhone.app.getByText('This phone is not recording'),
  ).toBeVisible();
  const countAtSignIn = await countChunks();
  await expect.poll(countChunks).toBeGreaterThanOrEqual(countAtSignIn + 2);
  await lostPhone.closeApp();

  await endAlarmAndOpenHistory(otherPhone);
  await expectPlayback(otherPhone);
});

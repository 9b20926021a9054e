import fc from 'fast-check';
import {
  createPlaybackState,
  getActiveSegments,
  reducePlayback,
} from '../../../src/services/recording/playback';
import { buildTimeline } from '../../../src/services/recording/timeline';

/** Each span is `[kind, startMs, durationMs]`. */
function createPlayer(spans) {
  const timeline = buildTimeline(
    spans.map(([kind, startMs, durationMs], index) => ({
      seq: index + 1,
      kind,
      startedAt: new Date(startMs).toISOString(),
      durationMs,
    })),
  );
  const player = {
    timeline,
    state: createPlaybackState(timeline.startMs),
    dispatch: action =>
      (player.state = reducePlayback(timeline, player.state, action)),
    getActive: () => getActiveSegments(timeline, player.state),
  };
  player.dispatch({ type: 'played' });
  return player;
}

const SPANS_WITH_GAP = [
  ['audio', 0, 10_000],
  ['audio', 10_000, 10_000],
  ['audio', 80_000, 10_000],
];

test('short spacing between chunks, or a break in one kind only, is no gap', () => {
  const { timeline } = createPlayer([
    ['audio', 0, 10_000],
    ['video', 10_800, 10_000],
    ['audio', 20_000, 10_000],
  ]);
  expect(timeline.gaps).toEqual([]);
});

test('a seek into a gap continues at its end', () => {
  const player = createPlayer(SPANS_WITH_GAP);
  expect(
    player.dispatch({ type: 'seeked', positionMs: 40_000 }).positionMs,
  ).toBe(80_000);
});

test('a step back crosses a gap', () => {
  const player = createPlayer(SPANS_WITH_GAP);
  player.dispatch({ type: 'seeked', positionMs: 80_000 });
  expect(
    player.dispatch({ type: 'stepped', deltaMs: -10_000 }).positionMs,
  ).toBe(10_000);
});

test('audio drives the position while both kinds play', () => {
  const player = createPlayer([
    ['video', 0, 10_000],
    ['audio', 0, 10_000],
  ]);
  const [audio, video] = player.getActive();
  player.dispatch({ type: 'progressed', segment: audio, offsetMs: 2000 });
  player.dispatch({ type: 'progressed', segment: video, offsetMs: 9000 });
  player.dispatch({ type: 'ended', segment: video });
  expect(player.state.positionMs).toBe(2000);
});

test('play at the end starts over', () => {
  const player = createPlayer(SPANS_WITH_GAP);
  player.dispatch({ type: 'seeked', positionMs: 90_000 });
  expect(player.dispatch({ type: 'played' })).toMatchObject({
    isPlaying: true,
    positionMs: 0,
  });
});

test('playback reaches every chunk and then stops, for any two tracks', () => {
  const trackArbitrary = fc.array(
    fc.tuple(
      fc.constantFrom(0, 300, 60_000),
      fc.integer({ min: 1000, max: 10_000 }),
    ),
    { maxLength: 5 },
  );
  function createSpans(kind, track) {
    let endMs = 0;
    return track.map(([spacingMs, durationMs]) => {
      endMs += spacingMs + durationMs;
      return [kind, endMs - durationMs, durationMs];
    });
  }

  fc.assert(
    fc.property(trackArbitrary, trackArbitrary, (audioTrack, videoTrack) => {
      const spans = [
        ...createSpans('audio', audioTrack),
        ...createSpans('video', videoTrack),
      ];
      const player = createPlayer(spans);
      const playedSeqs = new Set();
      for (let tick = 0; tick < 1000 && player.state.isPlaying; tick += 1) {
        player.getActive().forEach(({ seq }) => playedSeqs.add(seq));
        const [segment] = player.getActive();
        const positionMs = player.state.positionMs + 250;
        const type = positionMs < segment.endMs ? 'progressed' : 'ended';
        player.dispatch({
          type,
          segment,
          offsetMs: positionMs - segment.startMs,
        });
      }
      expect(player.state).toMatchObject({
        isPlaying: false,
        positionMs: player.timeline.endMs,
      });
      expect(playedSeqs.size).toBe(spans.length);
    }),
  );
});

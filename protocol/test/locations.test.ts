import { expect, test } from 'vitest';
import { isPositionStale } from '../src/locations';

test.each([
  { mode: 'alarm', staleAgeMs: 15_000 },
  { mode: 'walk', staleAgeMs: 45_000 },
  { mode: 'idle', staleAgeMs: 900_000 },
] as const)(
  'in mode $mode a position is stale from $staleAgeMs ms',
  ({ mode, staleAgeMs }) => {
    expect(isPositionStale(staleAgeMs - 1, mode)).toBe(false);
    expect(isPositionStale(staleAgeMs, mode)).toBe(true);
  },
);

import type { Walk } from '@bavn/protocol';
import type { TFunction } from 'i18next';
import { formatSubjectName } from './formatName';
import { formatClockTime } from './formatTime';

type WalkResult = Pick<Walk, 'role' | 'walker' | 'arrivalMethod'> & {
  endedAt: string;
};

export function formatWalkResult(
  t: TFunction,
  { role, walker, arrivalMethod, endedAt }: WalkResult,
) {
  const key = `walk.result.${role}.${arrivalMethod ?? 'unconfirmed'}` as const;
  return {
    title: t(`${key}.title`, {
      name: formatSubjectName(t, walker.displayName),
    }),
    body: t(`${key}.body`, { time: formatClockTime(t, endedAt) }),
  };
}

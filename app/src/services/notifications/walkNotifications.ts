import type { WalkNotice } from '@bavn/protocol';
import type { walk as walkTexts } from '../../i18n/en/walk';
import { formatSubjectName } from '../../i18n/formatName';
import { formatClockTime } from '../../i18n/formatTime';
import { formatWalkResult } from '../../i18n/formatWalkResult';
import { selectMemberId } from '../../store/slices/sessionSlice';
import type {
  DescriptionContext,
  EventDescribers,
  EventDescription,
} from './eventDescription';

const URGENT_TYPES: WalkNotice['type'][] = [
  'walk.overdue',
  'walk.contact_lost',
  'walk.ended',
];

function isOwnWalk(notice: WalkNotice, { state }: DescriptionContext): boolean {
  return notice.walker.id === selectMemberId(state);
}

function describeNotice(
  notice: WalkNotice,
  texts: { title: string; body: string },
): EventDescription {
  return {
    ...texts,
    id: notice.noticeId,
    channel: URGENT_TYPES.includes(notice.type) ? 'urgent' : 'update',
    target: { kind: 'walk', id: notice.walkId },
  };
}

/** The text names the time of the change, since a notice may be delivered much later. */
function describeChange(
  key: keyof typeof walkTexts.notification,
  notice: WalkNotice,
  { t }: DescriptionContext,
): EventDescription {
  return describeNotice(notice, {
    title: t(`walk.notification.${key}.title`, {
      name: formatSubjectName(t, notice.walker.displayName),
    }),
    body: t(`walk.notification.${key}.body`, {
      time: formatClockTime(t, notice.occurredAt),
    }),
  });
}

function describeResult(
  notice: WalkNotice,
  context: DescriptionContext,
): EventDescription {
  const role = isOwnWalk(notice, context) ? 'walker' : 'follower';
  return describeNotice(
    notice,
    formatWalkResult(context.t, {
      ...notice,
      role,
      endedAt: notice.occurredAt,
    }),
  );
}

export const walkDescribers: EventDescribers = {
  'walk.started': (notice, context) =>
    describeChange('started', notice, context),
  'walk.overdue': (notice, context) =>
    describeChange(
      isOwnWalk(notice, context) ? 'ownOverdue' : 'overdue',
      notice,
      context,
    ),
  'walk.extended': (notice, context) =>
    describeChange('extended', notice, context),
  'walk.contact_lost': (notice, context) =>
    describeChange('contactLost', notice, context),
  'walk.contact_restored': (notice, context) =>
    describeChange('contactRestored', notice, context),
  'walk.arrived': describeResult,
  'walk.ended': describeResult,
};

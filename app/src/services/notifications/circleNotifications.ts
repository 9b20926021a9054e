import { formatSubjectName } from '../../i18n/formatName';
import type { EventDescribers } from './eventDescription';

export const circleDescribers: EventDescribers = {
  'circle.requested': ({ noticeId, owner }, { t }) => ({
    id: noticeId,
    channel: 'update',
    title: t('circle.notification.title', {
      name: formatSubjectName(t, owner.displayName),
    }),
    body: t('circle.notification.body'),
    target: { kind: 'circle' },
  }),
};

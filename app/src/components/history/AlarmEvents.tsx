import type { AlarmHistory } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { formatAlarmOutcome } from '../../i18n/formatAlarmOutcome';
import { formatDistance } from '../../i18n/formatDistance';
import { formatFacts } from '../../i18n/formatList';
import { formatSubjectName } from '../../i18n/formatName';
import { formatClockTime, formatDuration } from '../../i18n/formatTime';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function AlarmEvents({ alarm }: { alarm: AlarmHistory }) {
  const { t } = useTranslation();
  const { state, startedAt, endedAt, alertedCount, helperEvents } = alarm;
  const duration = formatDuration(
    t,
    Date.parse(endedAt) - Date.parse(startedAt),
  );
  const formatDetail = (at: string, note: string | null) =>
    formatFacts(formatClockTime(t, at), note);

  return (
    <Section title={t('history.whatHappened')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="campaign" tone="danger" />}
          title={t('history.events.raised')}
          detail={formatDetail(
            startedAt,
            alertedCount > 0
              ? t('history.events.alerted', { count: alertedCount })
              : t('history.events.nobodyAlerted'),
          )}
        />
        {helperEvents.map(({ type, at, helper, distanceM }) => (
          <ListRow
            key={`${helper.id}/${type}`}
            leading={
              <IconTile icon={type === 'going' ? 'directions-run' : 'place'} />
            }
            title={t(`history.events.${type}`, {
              name: formatSubjectName(t, helper.displayName),
            })}
            detail={formatDetail(
              at,
              distanceM === null
                ? null
                : t('history.events.distance', {
                    distance: formatDistance(t, distanceM),
                  }),
            )}
          />
        ))}
        <ListRow
          leading={
            state === 'expired' ? (
              <IconTile icon="timer-off" tone="caution" />
            ) : (
              <IconTile icon="check" tone="safe" />
            )
          }
          title={formatAlarmOutcome(t, alarm)}
          detail={formatDetail(
            endedAt,
            t(`history.outcomes.${state}.detail`, { duration }),
          )}
        />
      </ListGroup>
    </Section>
  );
}

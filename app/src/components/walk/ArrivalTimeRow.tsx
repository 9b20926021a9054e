import {
  MAX_GRACE_MIN,
  MAX_WALK_DURATION_MIN,
  MIN_GRACE_MIN,
  MINUTE_MS,
} from '@bavn/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import type { WalkDraft } from '../../hooks/useWalkDraft';
import { formatFacts } from '../../i18n/formatList';
import { formatClockTime } from '../../i18n/formatTime';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../layout/Sheet';
import { MinuteStepper } from './MinuteStepper';

interface Props {
  draft: WalkDraft;
  hasFollowers: boolean;
}

/** Shows the arrival time and the deadline, and opens a sheet that changes both. */
export function ArrivalTimeRow({ draft, hasFollowers }: Props) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const etaAtMs = useServerTime() + draft.durationMin * MINUTE_MS;
  const arrivalText = t('walk.times.arrival', {
    time: formatClockTime(t, etaAtMs),
  });
  const overdueTime = formatClockTime(t, etaAtMs + draft.graceMin * MINUTE_MS);
  const deadlineText = t(
    hasFollowers ? 'walk.times.circleTold' : 'walk.times.overdueFrom',
    { time: overdueTime },
  );
  const closeSheet = () => setIsEditing(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="schedule" />}
        title={arrivalText}
        detail={formatFacts(
          t('walk.times.bufferValue', { minutes: draft.graceMin }),
          deadlineText,
        )}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet
          title={t('walk.times.title')}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <ListGroup>
            <MinuteStepper
              label={t('walk.times.duration')}
              detail={arrivalText}
              minutes={draft.durationMin}
              min={1}
              max={MAX_WALK_DURATION_MIN}
              onChange={draft.setDurationMin}
            />
            <MinuteStepper
              label={t('walk.times.buffer')}
              detail={t('walk.times.bufferDetail', { time: overdueTime })}
              minutes={draft.graceMin}
              min={MIN_GRACE_MIN}
              max={MAX_GRACE_MIN}
              onChange={draft.setGraceMin}
            />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useNearestPlace } from '../../hooks/useNearestPlace';
import { usePorts } from '../../hooks/usePorts';
import { formatPositionSms } from '../../i18n/formatPositionSms';
import { useAppSelector } from '../../store/hooks';
import { selectSenderPosition } from '../../store/selectors/senderSelectors';
import { selectServerOffsetMs } from '../../store/slices/serverClockSlice';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

/** Opens the system's SMS composer, which can work where mobile data does not. */
export function TextPositionButton() {
  const { t } = useTranslation();
  const { externalApps, clock } = usePorts();
  const isCompact = useIsCompactScreen();
  const position = useAppSelector(selectSenderPosition);
  const serverOffsetMs = useAppSelector(selectServerOffsetMs);
  const nearestPlace = useNearestPlace(position);
  const [hasFailed, setHasFailed] = useState(false);

  function openComposer() {
    const nowMs = clock.now() + serverOffsetMs;
    setHasFailed(false);
    externalApps
      .composeSms(formatPositionSms(t, position, nearestPlace, nowMs))
      .catch(() => setHasFailed(true));
  }

  return (
    <>
      <Button
        variant="outlined"
        size={isCompact ? 'small' : 'regular'}
        icon="sms"
        label={t('safety.sms.button')}
        onPress={openComposer}
      />
      {hasFailed && <Callout announced message={t('safety.sms.failed')} />}
    </>
  );
}

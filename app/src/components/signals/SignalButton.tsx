import { type Alarm, listSendableSignalKinds } from '@bavn/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { formatFirstName } from '../../i18n/formatName';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectReceivedAlarm } from '../../store/selectors/alarmSelectors';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { Text } from '../common/Text';
import { Sheet } from '../layout/Sheet';
import { SignalRow } from './SignalRow';

function selectOpenAlarm(state: RootState, alarmId: string): Alarm | undefined {
  const ownAlarm = state.sos.alarm;
  return ownAlarm?.id === alarmId
    ? ownAlarm
    : selectReceivedAlarm(state, alarmId);
}

interface Props {
  alarmId: string;
  size?: 'small' | 'regular';
}

/** Renders nothing if the member may send no signal on this alarm. */
export function SignalButton({ alarmId, size }: Props) {
  const { t } = useTranslation();
  const alarm = useAppSelector(state => selectOpenAlarm(state, alarmId));
  const isCompact = useIsCompactScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const kinds = alarm ? listSendableSignalKinds(alarm) : [];
  if (!alarm || kinds.length === 0) {
    return null;
  }
  const audience = alarm.role === 'sender' ? 'sender' : 'recipient';
  return (
    <>
      <Button
        variant="outlined"
        size={size}
        icon={isCompact ? undefined : 'chat'}
        label={t('safety.signals.button')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('safety.signals.title')}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text variant="detail">
            {t(`safety.signals.audience.${audience}`, {
              name: formatFirstName(t, alarm.sender.displayName),
            })}
          </Text>
          <ListGroup>
            {kinds.map(kind => {
              const isSent = alarm.sentSignalKinds?.includes(kind) ?? false;
              // The key clears a failure once a later snapshot confirms the change.
              return (
                <SignalRow
                  key={`${kind}/${isSent}`}
                  alarmId={alarmId}
                  kind={kind}
                  isSent={isSent}
                />
              );
            })}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

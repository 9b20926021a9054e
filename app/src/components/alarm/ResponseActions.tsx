import type { ResponseState } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { formatFailure } from '../../i18n/formatFailure';
import {
  confirmContact,
  respondToAlarm,
} from '../../services/alarm/alarmCommands';
import { useAppSelector } from '../../store/hooks';
import { isHelpingState } from '../../store/selectors/alarmSelectors';
import { selectMemberId } from '../../store/slices/sessionSlice';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { SignalActionRow } from '../signals/SignalActionRow';

interface Props {
  alarmId: string;
  responseState: ResponseState;
}

/** It appears where "I'm going" was, so it asks first: a double tap must not report an arrival. */
function ConfirmContactButton({ alarmId }: Pick<Props, 'alarmId'>) {
  const { t } = useTranslation();
  const memberId = useAppSelector(selectMemberId);
  const { runCommand, isPending, failure } = useCommand();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        icon="check"
        label={t('alarm.detail.confirm')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && memberId !== undefined && (
        <ConfirmSheet
          title={t('alarm.detail.confirmTitle')}
          message={t('alarm.detail.confirmMessage')}
          confirmLabel={t('alarm.detail.confirmAnswer')}
          cancelLabel={t('alarm.helper.notYet')}
          busy={isPending}
          errorMessage={failure ? formatFailure(t, failure) : undefined}
          onConfirm={() => runCommand(confirmContact(alarmId, memberId))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function ResponseActions({ alarmId, responseState }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const secondarySize = useIsCompactScreen() ? 'small' : 'regular';
  const going = useCommand();
  const declining = useCommand();
  const failure = going.failure ?? declining.failure;
  const isHelping = isHelpingState(responseState);
  return (
    <>
      {failure && <Callout announced message={formatFailure(t, failure)} />}
      {responseState === 'going' && <ConfirmContactButton alarmId={alarmId} />}
      {!isHelping && (
        <Button
          variant="danger"
          icon="directions-run"
          label={t('alarm.detail.go')}
          busy={going.isPending}
          disabled={declining.isPending}
          onPress={() => going.runCommand(respondToAlarm(alarmId, 'going'))}
        />
      )}
      <SignalActionRow alarmId={alarmId} size={secondarySize}>
        {responseState !== 'declined' && (
          <Button
            variant="outlined"
            size={secondarySize}
            label={t(`alarm.detail.${isHelping ? 'withdraw' : 'decline'}`)}
            busy={declining.isPending}
            disabled={going.isPending}
            onPress={() =>
              declining.runCommand(respondToAlarm(alarmId, 'declined'))
            }
          />
        )}
        {responseState === 'declined' && (
          <Button
            variant="outlined"
            size={secondarySize}
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        )}
      </SignalActionRow>
    </>
  );
}

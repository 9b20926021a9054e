import { MIN_PIN_LENGTH } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestFailure } from '../../api/requestFailure';
import { useTimeCondition } from '../../hooks/useTimeCondition';
import { formatFailure } from '../../i18n/formatFailure';
import { isKnownWrongPin, submitPin } from '../../services/pin/pinAttempts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Callout } from '../common/Callout';
import { LockCountdown } from './LockCountdown';
import { PinForm } from './PinForm';
import { PinHeader } from './PinHeader';

export interface PinAction {
  title: string;
  message: string;
  submitLabel: string;
  /** Shown when the server is unreachable. It says what is still running. */
  offlineMessage?: string;
  /** Sends the request once, and rejects with its `RequestFailure`. */
  onSubmit: (pin: string) => Promise<unknown>;
  /** The message for an error code that is specific to the action. */
  formatError?: (failure: RequestFailure) => string | null | undefined;
}

interface Props extends PinAction {
  /** Replaces the default header. */
  header?: ReactNode;
  hasNewPin: boolean;
  onForgotPin: () => void;
}

export function PinPrompt({
  header,
  offlineMessage,
  onSubmit,
  formatError,
  hasNewPin,
  onForgotPin,
  ...texts
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { lockedUntil, wrongPinHashes } = useAppSelector(state => state.pin);
  const [pin, setPin] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<RequestFailure | null>(null);
  const isLocked = useTimeCondition(
    nowMs => lockedUntil !== null && nowMs < Date.parse(lockedUntil),
  );
  const isKnownWrong = useMemo(
    () => pin.length >= MIN_PIN_LENGTH && isKnownWrongPin(pin, wrongPinHashes),
    [pin, wrongPinHashes],
  );

  async function submitEntry(): Promise<void> {
    setFailure(null);
    setIsSubmitting(true);
    setFailure(await dispatch(submitPin(pin, onSubmit)));
    setIsSubmitting(false);
    setPin('');
  }

  function getErrorMessage(): string | null {
    if (isKnownWrong && !isSubmitting) {
      return t('pin.alreadyTried');
    }
    switch (failure?.code) {
      case undefined:
      case 'pin_locked':
        return null;
      case 'pin_wrong':
        return failure.remainingAttempts
          ? t('pin.wrong', { count: failure.remainingAttempts })
          : null;
      case 'network':
        return offlineMessage ?? formatFailure(t, failure);
      default:
        return failure && (formatError?.(failure) ?? formatFailure(t, failure));
    }
  }

  function renderNotice(): ReactNode {
    if (isLocked && lockedUntil) {
      return <LockCountdown lockedUntil={lockedUntil} />;
    }
    const errorMessage = getErrorMessage();
    if (errorMessage) {
      return <Callout announced message={errorMessage} />;
    }
    return hasNewPin ? (
      <Callout
        announced
        tone="info"
        icon="check-circle"
        message={t('pin.reset.saved')}
      />
    ) : null;
  }

  return (
    <PinForm
      {...texts}
      header={header ?? <PinHeader onBack={() => navigation.goBack()} />}
      notice={renderNotice()}
      pin={pin}
      busy={isSubmitting}
      locked={isLocked}
      keypadAction={{ label: t('pin.forgot'), onPress: onForgotPin }}
      onChange={setPin}
      onSubmit={() => void submitEntry()}
    />
  );
}

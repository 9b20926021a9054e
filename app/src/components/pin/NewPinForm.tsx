import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type RequestFailure,
  toRequestFailure,
} from '../../api/requestFailure';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  formatNewPinFailure,
  type NewPinKind,
} from '../../i18n/formatNewPinFailure';
import { saveDuressPin, savePin } from '../../services/pin/savePin';
import { useAppDispatch } from '../../store/hooks';
import { Callout } from '../common/Callout';
import { PinForm } from './PinForm';

interface Props {
  header: ReactNode;
  kind: NewPinKind;
  onSaved?: () => void;
}

/** Takes a PIN and its confirmation, and saves it. */
export function NewPinForm({ header, kind, onSaved }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [pin, setPin] = useState('');
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<RequestFailure | 'mismatch' | null>(
    null,
  );
  useAnnouncement(chosenPin === null ? null : t('pin.repeat.title'));

  function startStep(nextChosenPin: string | null): void {
    setChosenPin(nextChosenPin);
    setPin('');
    setFailure(null);
  }

  async function confirmPin(): Promise<void> {
    if (pin !== chosenPin) {
      startStep(null);
      setFailure('mismatch');
      return;
    }
    setFailure(null);
    setIsSaving(true);
    try {
      await dispatch(kind === 'duress' ? saveDuressPin(pin) : savePin(pin));
      onSaved?.();
    } catch (error) {
      setFailure(toRequestFailure(error));
      setIsSaving(false);
    }
  }

  const stepProps =
    chosenPin === null
      ? {
          title: t(`pin.${kind}.title`),
          message: t(kind === 'duress' ? 'pin.duress.advice' : 'pin.advice'),
          submitLabel: t('common.continue'),
          onSubmit: () => startStep(pin),
        }
      : {
          title: t('pin.repeat.title'),
          message: t('pin.repeat.message'),
          submitLabel: t('pin.repeat.save'),
          keypadAction: isSaving
            ? undefined
            : {
                label: t('pin.repeat.restart'),
                onPress: () => startStep(null),
              },
          onSubmit: () => void confirmPin(),
        };

  return (
    <PinForm
      {...stepProps}
      header={header}
      notice={
        failure && (
          <Callout
            announced
            message={
              failure === 'mismatch'
                ? t('pin.repeat.mismatch')
                : formatNewPinFailure(t, kind, failure)
            }
          />
        )
      }
      pin={pin}
      busy={isSaving}
      onChange={setPin}
    />
  );
}

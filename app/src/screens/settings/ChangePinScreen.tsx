import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { StatusMessage } from '../../components/common/StatusMessage';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { NewPinForm } from '../../components/pin/NewPinForm';
import { PinEntry } from '../../components/pin/PinEntry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../navigation/routes';
import { requestPinGrant } from '../../services/pin/savePin';
import { useAppDispatch } from '../../store/hooks';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'current' | 'new' | 'saved'>('current');
  useAnnouncement(step === 'saved' ? t('pin.change.savedTitle') : null);

  async function submitCurrentPin(pin: string): Promise<void> {
    await dispatch(requestPinGrant({ pin }));
    setStep('new');
  }

  switch (step) {
    case 'current':
      return (
        <PinEntry
          title={t('pin.change.title')}
          message={t('pin.change.message')}
          submitLabel={t('common.continue')}
          onSubmit={submitCurrentPin}
          onPinReset={() => setStep('saved')}
        />
      );
    case 'new':
      return (
        <NewPinForm
          header={<TitleBar />}
          kind="replacement"
          onSaved={() => setStep('saved')}
        />
      );
    case 'saved':
      return (
        <Screen
          footer={
            <Button
              label={t('common.done')}
              onPress={() => navigation.goBack()}
            />
          }
        >
          <StatusMessage
            icon="check"
            tone="safe"
            title={t('pin.change.savedTitle')}
            message={t('pin.change.savedMessage')}
          />
        </Screen>
      );
  }
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TitleBar } from '../../components/layout/TitleBar';
import { NewPinForm } from '../../components/pin/NewPinForm';
import { PinEntry } from '../../components/pin/PinEntry';
import { SuccessScreen } from '../../components/settings/SuccessScreen';
import { requestPinGrant } from '../../services/pin/savePin';
import { useAppDispatch } from '../../store/hooks';

export function ChangePinScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'current' | 'new' | 'saved'>('current');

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
        <SuccessScreen
          title={t('pin.change.savedTitle')}
          message={t('pin.change.savedMessage')}
        />
      );
  }
}

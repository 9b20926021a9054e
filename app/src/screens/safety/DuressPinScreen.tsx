import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPinForm } from '../../components/pin/NewPinForm';
import { PinEntry } from '../../components/pin/PinEntry';
import { PinHeader } from '../../components/pin/PinHeader';
import { SuccessScreen } from '../../components/settings/SuccessScreen';
import { requestPinGrant } from '../../services/pin/savePin';
import { useAppDispatch } from '../../store/hooks';
import { DuressGuideView } from './DuressGuideView';

type Step = 'verify' | 'guide' | 'choose' | 'saved' | 'removed';

/** The guide tells how to reveal a concealed alarm, so it requires the regular PIN. */
export function DuressPinScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step>('verify');

  async function submitRegularPin(pin: string): Promise<void> {
    await dispatch(requestPinGrant({ pin }));
    setStep('guide');
  }

  switch (step) {
    case 'verify':
      return (
        <PinEntry
          title={t('settings.pinTitle')}
          message={t('duress.pinMessage')}
          submitLabel={t('common.continue')}
          onSubmit={submitRegularPin}
        />
      );
    case 'guide':
      return (
        <DuressGuideView
          onChoose={() => setStep('choose')}
          onRemoved={() => setStep('removed')}
        />
      );
    case 'choose':
      return (
        <NewPinForm
          header={<PinHeader onBack={() => setStep('guide')} />}
          kind="duress"
          onSaved={() => setStep('saved')}
        />
      );
    case 'saved':
    case 'removed':
      return (
        <SuccessScreen
          title={t(`duress.${step}.title`)}
          message={t(`duress.${step}.message`)}
        />
      );
  }
}

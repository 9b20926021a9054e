import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPrompt } from '../../components/pin/PinPrompt';
import { PracticeHeader } from '../../components/practice/PracticeHeader';
import { SuccessScreen } from '../../components/settings/SuccessScreen';
import type { ScreenProps } from '../../navigation/routes';
import { submitPracticePin } from '../../services/practice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  practiceStepChanged,
  selectPracticeStep,
} from '../../store/slices/practiceSlice';
import { ColorSchemeContext } from '../../theme/usePalette';
import { PracticeAlarmView } from './PracticeAlarmView';
import { PracticeHoldView } from './PracticeHoldView';

export function PracticeScreen({ navigation }: ScreenProps<'Practice'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const step = useAppSelector(selectPracticeStep);
  const isFocused = useIsFocused();

  useEffect(() => {
    dispatch(practiceStepChanged('hold'));
    return () => void dispatch(practiceStepChanged(null));
  }, [dispatch]);

  // Waits for focus: a notification may have opened a real alarm above this screen.
  useEffect(() => {
    if (step === 'closed' && isFocused) {
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  }, [step, isFocused, navigation]);

  switch (step) {
    case 'hold':
      return (
        <PracticeHoldView
          onCompleted={() => dispatch(practiceStepChanged('alarm'))}
        />
      );
    case 'alarm':
      return (
        <ColorSchemeContext value="dark">
          <PracticeAlarmView
            onCancel={() => dispatch(practiceStepChanged('pin'))}
          />
        </ColorSchemeContext>
      );
    case 'pin':
      return (
        <ColorSchemeContext value="dark">
          <PinPrompt
            header={<PracticeHeader />}
            title={t('alarm.cancel.title')}
            message={t('practice.pin.message')}
            submitLabel={t('practice.pin.submit')}
            offlineMessage={t('practice.pin.offline')}
            hasNewPin={false}
            onSubmit={pin => dispatch(submitPracticePin(pin))}
            onForgotPin={() => navigation.replace('ChangePin')}
          />
        </ColorSchemeContext>
      );
    case 'done':
      return (
        <SuccessScreen
          title={t('practice.done.title')}
          message={t('practice.done.message')}
        />
      );
    default:
      return null;
  }
}

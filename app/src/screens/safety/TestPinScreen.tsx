import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { duressApi } from '../../api/duressApi';
import { sendRequest } from '../../api/sendRequest';
import { PinEntry } from '../../components/pin/PinEntry';
import { SuccessScreen } from '../../components/settings/SuccessScreen';
import { useAppDispatch } from '../../store/hooks';

/** The regular PIN also ends a concealed alarm, which this screen must never mention. */
export function TestPinScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAccepted, setIsAccepted] = useState(false);

  async function submitPin(pin: string): Promise<void> {
    await dispatch(sendRequest(duressApi.endpoints.testPin, { pin }));
    setIsAccepted(true);
  }

  return isAccepted ? (
    <SuccessScreen
      title={t('duress.test.acceptedTitle')}
      message={t('duress.test.acceptedMessage')}
    />
  ) : (
    <PinEntry
      title={t('duress.test.title')}
      message={t('duress.test.message')}
      submitLabel={t('duress.test.submit')}
      onSubmit={submitPin}
    />
  );
}

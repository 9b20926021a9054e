import { useTranslation } from 'react-i18next';
import { safetyApi } from '../../api/safetyApi';
import { sendRequest } from '../../api/sendRequest';
import { PinEntry } from '../../components/pin/PinEntry';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';

export function UnblockScreen({ navigation, route }: ScreenProps<'Unblock'>) {
  const { blockId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function submitPin(pin: string): Promise<void> {
    await dispatch(
      sendRequest(safetyApi.endpoints.removeBlock, { blockId, pin }),
    );
    navigation.goBack();
  }

  return (
    <PinEntry
      title={t('settings.pinTitle')}
      message={t('safety.blocks.unblockPinMessage')}
      submitLabel={t('safety.blocks.unblock')}
      onSubmit={submitPin}
    />
  );
}

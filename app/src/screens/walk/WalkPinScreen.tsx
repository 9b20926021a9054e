import { WALK_EXTENSION_MIN } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { PinEntry } from '../../components/pin/PinEntry';
import type { ScreenProps } from '../../navigation/routes';
import { submitWalkPin } from '../../services/walk/walkCommands';
import { useAppDispatch } from '../../store/hooks';

export function WalkPinScreen({ navigation, route }: ScreenProps<'WalkPin'>) {
  const { walkId, action } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function submitPin(pin: string): Promise<void> {
    await dispatch(submitWalkPin(walkId, action, pin));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <PinEntry
      title={t('walk.pin.title')}
      message={t(`walk.pin.${action}.message`)}
      submitLabel={t(`walk.pin.${action}.submit`, {
        minutes: WALK_EXTENSION_MIN,
      })}
      offlineMessage={t('walk.pin.offline')}
      onSubmit={submitPin}
    />
  );
}

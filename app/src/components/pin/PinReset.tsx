import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeCondition } from '../../hooks/useTimeCondition';
import { useAppSelector } from '../../store/hooks';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { MitIdSignIn } from '../join/MitIdSignIn';
import { Screen } from '../layout/Screen';
import { NewPinForm } from './NewPinForm';
import { PinHeader } from './PinHeader';

interface Props {
  onCancel: () => void;
  onSaved: () => void;
}

/** The steps for a forgotten PIN: a broker sign-in, then a new PIN. */
export function PinReset({ onCancel, onSaved }: Props) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const grant = useAppSelector(state => state.pin.resetGrant);
  const isGranted = useTimeCondition(
    nowMs => grant !== null && nowMs < Date.parse(grant.expiresAt),
  );
  const header = <PinHeader onBack={onCancel} />;

  // Android's Back and the iOS swipe gesture bypass the header's button.
  useEffect(
    () => navigation?.addListener('beforeRemove', onCancel),
    [navigation, onCancel],
  );

  if (isGranted) {
    return <NewPinForm header={header} kind="replacement" onSaved={onSaved} />;
  }
  return (
    <Screen header={header} footer={<MitIdSignIn purpose="pinReset" />}>
      <IconTile hero icon="lock-reset" />
      <Text role="heading" variant="title" centered>
        {t('pin.reset.title')}
      </Text>
      <Text centered>{t('pin.reset.message')}</Text>
      <Text variant="detail" centered>
        {t('pin.reset.stillRunning')}
      </Text>
    </Screen>
  );
}

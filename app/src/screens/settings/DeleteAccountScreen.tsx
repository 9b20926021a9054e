import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StoreLinkButton } from '../../components/billing/StoreLinkButton';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { PinEntry } from '../../components/pin/PinEntry';
import { FactList } from '../../components/settings/FactList';
import { useStorefront } from '../../hooks/useStorefront';
import { formatAccountFailure } from '../../i18n/formatAccountFailure';
import type { ScreenProps } from '../../navigation/routes';
import { deleteAccount } from '../../services/account/deleteAccount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOwnRunningWalkId } from '../../store/selectors/walkSelectors';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { storeName } = useStorefront();
  const isWalking = useAppSelector(selectOwnRunningWalkId) !== undefined;
  const [isConfirmed, setIsConfirmed] = useState(false);

  if (isConfirmed) {
    return (
      <PinEntry
        title={t('settings.pinTitle')}
        message={t('settings.deletion.pinMessage')}
        submitLabel={t('settings.deletion.submit')}
        offlineMessage={t('settings.deletion.offline')}
        onSubmit={pin => dispatch(deleteAccount(pin))}
        formatError={failure => formatAccountFailure(t, failure)}
      />
    );
  }
  return (
    <Screen header={<TitleBar title={t('settings.deletion.title')} />}>
      <Text>{t('settings.deletion.message')}</Text>
      <FactList
        tone="neutral"
        facts={[
          { icon: 'delete', text: t('settings.deletion.consequences.data') },
          {
            icon: 'group-off',
            text: t('settings.deletion.consequences.circle'),
          },
          {
            icon: 'history',
            text: t('settings.deletion.consequences.history'),
          },
        ]}
      />
      <Callout
        icon="credit-card"
        message={t('settings.deletion.billing', { storeName })}
      >
        <StoreLinkButton action="cancel" />
      </Callout>
      <Button
        variant="link"
        label={t('settings.deletion.exportFirst')}
        onPress={() => navigation.navigate('ExportData')}
      />
      {/* Not a footer: on a small screen, the member scrolls past the billing warning first. */}
      <View style={styles.action}>
        {isWalking ? (
          <Callout message={t('settings.failure.walk_active')} />
        ) : (
          <Button
            label={t('common.continue')}
            onPress={() => setIsConfirmed(true)}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { marginTop: 'auto' } });

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { PinEntry } from '../../components/pin/PinEntry';
import { FactList } from '../../components/settings/FactList';
import { shareExport } from '../../services/account/shareExport';
import { useAppDispatch } from '../../store/hooks';

export function ExportDataScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'overview' | 'pin' | 'shared'>('overview');

  async function submitPin(pin: string): Promise<void> {
    await dispatch(shareExport(pin));
    setStep('shared');
  }

  if (step === 'pin') {
    return (
      <PinEntry
        title={t('settings.pinTitle')}
        message={t('settings.export.pinMessage')}
        submitLabel={t('settings.export.submit')}
        onSubmit={submitPin}
      />
    );
  }
  const isShared = step === 'shared';
  return (
    <Screen
      header={<TitleBar title={t('settings.export.title')} />}
      footer={
        <Button
          variant={isShared ? 'outlined' : 'primary'}
          label={t(isShared ? 'settings.export.again' : 'common.continue')}
          onPress={() => setStep('pin')}
        />
      }
    >
      {isShared ? (
        <Callout
          announced
          tone="safe"
          icon="check-circle"
          message={t('settings.export.done')}
        />
      ) : (
        <Text>{t('settings.export.message')}</Text>
      )}
      <FactList
        facts={[
          { icon: 'person', text: t('settings.export.contents.profile') },
          { icon: 'history', text: t('settings.export.contents.activity') },
          { icon: 'link', text: t('settings.export.contents.recordings') },
        ]}
      />
      <Text variant="detail">{t('settings.export.caution')}</Text>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { FactList } from '../../components/settings/FactList';
import { useCommand } from '../../hooks/useCommand';
import { formatNewPinFailure } from '../../i18n/formatNewPinFailure';
import { saveDuressPin } from '../../services/pin/savePin';

interface Props {
  onChoose: () => void;
  onRemoved: () => void;
}

export function DuressGuideView({ onChoose, onRemoved }: Props) {
  const { t } = useTranslation();
  const { runCommand, isPending, failure } = useCommand();
  return (
    <Screen
      header={<TitleBar title={t('duress.title')} />}
      footer={
        <>
          {failure && (
            <Callout
              announced
              message={formatNewPinFailure(t, 'duress', failure)}
            />
          )}
          <Button label={t('duress.choose')} onPress={onChoose} />
        </>
      }
    >
      <Text>{t('duress.intro')}</Text>
      <Section title={t('duress.ending.title')}>
        <FactList
          facts={[
            { icon: 'dialpad', text: t('duress.ending.testPin') },
            { icon: 'touch-app', text: t('duress.ending.hold') },
          ]}
        />
      </Section>
      <Section title={t('duress.limits.title')}>
        <FactList
          tone="caution"
          facts={[
            { icon: 'mic', text: t('duress.limits.indicators') },
            { icon: 'schedule', text: t('duress.limits.otherActions') },
            { icon: 'groups', text: t('duress.limits.members') },
          ]}
        />
      </Section>
      <Text variant="detail">{t('duress.note')}</Text>
      <Button
        variant="outlined"
        label={t('duress.remove')}
        busy={isPending}
        onPress={() => runCommand(saveDuressPin(null), onRemoved)}
      />
    </Screen>
  );
}

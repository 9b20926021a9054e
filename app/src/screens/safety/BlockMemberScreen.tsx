import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { safetyApi } from '../../api/safetyApi';
import { sendRequest } from '../../api/sendRequest';
import { MemberRow } from '../../components/circle/MemberRow';
import { Button } from '../../components/common/Button';
import { DoneButton } from '../../components/common/DoneButton';
import { ListGroup } from '../../components/common/ListGroup';
import { StatusMessage } from '../../components/common/StatusMessage';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { PinEntry } from '../../components/pin/PinEntry';
import { FactList } from '../../components/settings/FactList';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatShortName } from '../../i18n/formatName';
import { formatSafetyFailure } from '../../i18n/formatSafetyFailure';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';

export function BlockMemberScreen({
  route,
}: ScreenProps<'BlockMember' | 'BlockHelper'>) {
  const { member } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'overview' | 'pin' | 'done'>('overview');
  const name = formatShortName(t, member.displayName);
  const doneTitle = t('safety.blocks.doneTitle', { name });
  useAnnouncement(step === 'done' ? doneTitle : null);

  async function submitPin(pin: string): Promise<void> {
    await dispatch(
      sendRequest(safetyApi.endpoints.createBlock, {
        memberId: member.id,
        pin,
      }),
    );
    setStep('done');
  }

  if (step === 'pin') {
    return (
      <PinEntry
        title={t('settings.pinTitle')}
        message={t('safety.blocks.blockPinMessage', { name })}
        submitLabel={t('safety.blocks.block')}
        offlineMessage={t('safety.blocks.blockOffline')}
        onSubmit={submitPin}
        formatError={failure => formatSafetyFailure(t, failure)}
      />
    );
  }
  if (step === 'done') {
    return (
      <Screen header={<TitleBar />} footer={<DoneButton />}>
        <StatusMessage
          icon="block"
          tone="safe"
          title={doneTitle}
          message={t('safety.blocks.doneMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<TitleBar title={t('safety.blocks.block')} />}
      footer={
        <Button label={t('common.continue')} onPress={() => setStep('pin')} />
      }
    >
      <ListGroup>
        <MemberRow member={member} />
      </ListGroup>
      <FactList
        facts={[
          { icon: 'visibility-off', text: t('safety.blocks.effects.access') },
          {
            icon: 'notifications-off',
            text: t('safety.blocks.effects.silence'),
          },
          { icon: 'lock', text: t('safety.blocks.effects.permanence') },
        ]}
      />
    </Screen>
  );
}

import {
  type MemberSummary,
  MISUSE_REASONS_BY_REPORTED_ROLE,
  type MisuseReason,
} from '@bavn/protocol';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportMisuseMutation } from '../../api/safetyApi';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatName } from '../../i18n/formatName';
import { formatSafetyFailure } from '../../i18n/formatSafetyFailure';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { DoneButton } from '../common/DoneButton';
import { RadioCard } from '../common/RadioCard';
import { Section } from '../common/Section';
import { StatusMessage } from '../common/StatusMessage';
import { Text } from '../common/Text';
import { Screen } from '../layout/Screen';
import { TitleBar } from '../layout/TitleBar';

interface Props {
  alarmId: string;
  reportedRole: keyof typeof MISUSE_REASONS_BY_REPORTED_ROLE;
  members: MemberSummary[];
}

export function MisuseForm({ alarmId, reportedRole, members }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [member, setMember] = useState(
    members.length === 1 ? members[0] : undefined,
  );
  const [reason, setReason] = useState<MisuseReason>();
  const [reportMisuse, { isLoading, isSuccess, error }] =
    useReportMisuseMutation();
  const report = member && reason && { alarmId, memberId: member.id, reason };
  const header = <TitleBar title={t('safety.misuse.title')} />;
  useAnnouncement(isSuccess ? t('safety.misuse.sentTitle') : null);

  function openBlockScreen() {
    navigation.dispatch(StackActions.replace('BlockMember', { member }));
  }

  if (isSuccess) {
    return (
      <Screen
        header={header}
        footer={
          <>
            <Button
              variant="outlined"
              icon="block"
              label={t('safety.misuse.blockToo')}
              onPress={openBlockScreen}
            />
            <DoneButton />
          </>
        }
      >
        <StatusMessage
          icon="check"
          tone="safe"
          title={t('safety.misuse.sentTitle')}
          message={t('safety.misuse.sentMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {error && (
            <Callout announced message={formatSafetyFailure(t, error)} />
          )}
          <Button
            label={t('safety.misuse.send')}
            disabled={!report}
            busy={isLoading}
            onPress={() => report && void reportMisuse(report)}
          />
        </>
      }
    >
      <Section title={t('safety.misuse.who')}>
        {members.map(option => (
          <RadioCard
            key={option.id}
            title={formatName(t, option.displayName)}
            isSelected={option.id === member?.id}
            onSelect={() => setMember(option)}
          />
        ))}
      </Section>
      <Section title={t('safety.misuse.what')}>
        {MISUSE_REASONS_BY_REPORTED_ROLE[reportedRole].map(option => (
          <RadioCard
            key={option}
            title={t(`safety.misuse.reasons.${option}`)}
            isSelected={option === reason}
            onSelect={() => setReason(option)}
          />
        ))}
      </Section>
      <Text variant="detail">{t('safety.misuse.note')}</Text>
      <Button
        variant="link"
        size="small"
        label={t('safety.misuse.blockOnly')}
        disabled={!member}
        onPress={openBlockScreen}
      />
    </Screen>
  );
}

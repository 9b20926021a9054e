import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { AccountSection } from '../../components/settings/AccountSection';
import { DataSection } from '../../components/settings/DataSection';
import { HelpingSection } from '../../components/settings/HelpingSection';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { SafetySection } from '../../components/settings/SafetySection';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { SupportSection } from '../../components/settings/SupportSection';
import { VersionLabel } from '../../components/settings/VersionLabel';
import { useAppSelector } from '../../store/hooks';
import { selectMember } from '../../store/slices/sessionSlice';

export function SettingsScreen() {
  const { t } = useTranslation();
  const member = useAppSelector(selectMember);
  if (!member) {
    return null;
  }
  return (
    <Screen>
      <Text role="heading" variant="title">
        {t('common.tabs.settings')}
      </Text>
      <ProfileCard member={member} />
      <HelpingSection member={member} />
      <SafetySection />
      <AccountSection member={member} />
      <DataSection />
      <SupportSection />
      <SignOutButton />
      <VersionLabel />
    </Screen>
  );
}

import type { Member } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { PaidPlanDetails } from '../../components/billing/PaidPlanDetails';
import { PurchaseForm } from '../../components/billing/PurchaseForm';
import { StoreLinkButton } from '../../components/billing/StoreLinkButton';
import { IconTile } from '../../components/common/IconTile';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRefreshedMember } from '../../hooks/useRefreshedMember';
import { formatEntitlement } from '../../i18n/formatEntitlement';
import { formatDate } from '../../i18n/formatTime';

const APPEARANCE_BY_STATUS = {
  trial: { icon: 'card-giftcard', tone: 'info' },
  active: { icon: 'verified-user', tone: 'safe' },
  cancelled: { icon: 'event', tone: 'info' },
  expired: { icon: 'lock', tone: 'caution' },
} as const;

function SubscriptionDetails({ member }: { member: Member }) {
  const { t } = useTranslation();
  const entitlement = useEntitlement(member);
  const { status, periodEndMs, needsAttention } = entitlement;
  const { icon, tone } = APPEARANCE_BY_STATUS[status];
  const title = formatEntitlement(t, entitlement);
  const isRenewalDue =
    status === 'active' && entitlement.remainingDayCount <= 0;
  useAnnouncement(title);
  const header = <TitleBar title={t('billing.title')} />;
  const summary = (
    <>
      <IconTile hero icon={icon} tone={needsAttention ? 'caution' : tone} />
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      <Text variant="detail" centered>
        {t(`billing.status.${isRenewalDue ? 'renewalDue' : status}`, {
          date: formatDate(t, periodEndMs, 'dateWithYear'),
        })}
      </Text>
    </>
  );
  return status === 'trial' || status === 'expired' ? (
    <PurchaseForm header={header}>{summary}</PurchaseForm>
  ) : (
    <Screen
      header={header}
      footer={
        <StoreLinkButton action={status === 'active' ? 'cancel' : 'resume'} />
      }
    >
      {summary}
      <PaidPlanDetails />
    </Screen>
  );
}

export function SubscriptionScreen() {
  const member = useRefreshedMember();
  return member && <SubscriptionDetails member={member} />;
}

import type { Member } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEntitlement } from '../../hooks/useEntitlement';
import { formatEntitlement } from '../../i18n/formatEntitlement';
import { useAppSelector } from '../../store/hooks';
import { selectMember } from '../../store/slices/sessionSlice';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';

function EntitlementPill({ member }: { member: Member }) {
  const { t } = useTranslation();
  const entitlement = useEntitlement(member);
  return (
    <Pill
      tone={entitlement.needsAttention ? 'caution' : 'info'}
      label={
        entitlement.status === 'trial'
          ? t('billing.trialDays', { count: entitlement.remainingDayCount })
          : formatEntitlement(t, entitlement)
      }
    />
  );
}

export function SubscriptionPill() {
  const navigation = useNavigation();
  const member = useAppSelector(selectMember);
  return (
    member && (
      <Touchable
        onPress={() => navigation.navigate('Subscription')}
        style={styles.button}
      >
        <EntitlementPill member={member} />
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { FactList } from '../settings/FactList';
import { StoreLinkButton } from './StoreLinkButton';

export function PaidPlanDetails({ willRenew }: { willRenew: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <FactList
        facts={[
          { icon: 'campaign', text: t('billing.included.alarm') },
          { icon: 'videocam', text: t('billing.included.recording') },
          { icon: 'directions-walk', text: t('billing.included.walk') },
        ]}
      />
      <View style={styles.action}>
        <StoreLinkButton action={willRenew ? 'cancel' : 'resume'} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: 'auto', gap: space.md },
});

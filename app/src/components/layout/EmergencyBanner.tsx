import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { dialEmergencyNumber } from '../../services/emergencyCall';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radii, sizes, space } from '../../theme/metrics';
import { brandColors } from '../../theme/palette';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function EmergencyBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasDialerFailed = useAppSelector(state => state.device.hasDialerFailed);
  const message = hasDialerFailed
    ? t('common.dialerFailed')
    : t('common.banner');
  useAnnouncement(hasDialerFailed ? message : null);
  return (
    <View role="banner" style={[styles.banner, { paddingTop: insets.top }]}>
      <Touchable
        aria-label={`${message} ${t('common.callEmergency')}`}
        onPress={() => void dispatch(dialEmergencyNumber())}
        style={[styles.row, hasDialerFailed && styles.failedRow]}
      >
        <Text
          variant="detail"
          color={hasDialerFailed ? brandColors.banner : brandColors.white}
          style={styles.message}
        >
          {message}
        </Text>
        <View style={styles.callPill}>
          <Icon name="call" color={brandColors.white} size={16} />
          <Text variant="detailStrong" color={brandColors.white}>
            {t('common.callEmergency')}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: brandColors.banner },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  // The tap may have been on a button far from the banner.
  failedRow: { backgroundColor: brandColors.flame },
  message: { flex: 1 },
  callPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.round,
    backgroundColor: brandColors.call,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../i18n/formatDistance';
import { type Coverage, selectCoverage } from '../../store/homeSelectors';
import { useAppSelector } from '../../store/hooks';
import type { Tone } from '../../theme/palette';
import type { IconName } from '../common/Icon';
import { SlotCard, type SlotCardLayout } from './SlotCard';

interface Appearance {
  icon: IconName;
  tone: Tone;
  /** The screen on which the member can change this state. */
  destination?: 'permissions' | 'settings';
}

const APPEARANCE_BY_COVERAGE: Record<Coverage, Appearance> = {
  ready: { icon: 'verified-user', tone: 'safe' },
  connecting: { icon: 'sync', tone: 'neutral' },
  locating: { icon: 'location-searching', tone: 'neutral' },
  offline: { icon: 'cloud-off', tone: 'caution' },
  stalePosition: { icon: 'location-disabled', tone: 'caution' },
  radiusOff: { icon: 'groups', tone: 'neutral', destination: 'settings' },
  noLocationPermission: {
    icon: 'location-off',
    tone: 'caution',
    destination: 'permissions',
  },
  noBackgroundPermission: {
    icon: 'location-on',
    tone: 'caution',
    destination: 'permissions',
  },
  noNotificationPermission: {
    icon: 'notifications-off',
    tone: 'caution',
    destination: 'permissions',
  },
};

/** States whether other members' alarms reach this device. */
export function CoverageCard({ isNarrow }: SlotCardLayout) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coverage = useAppSelector(selectCoverage);
  const radiusKm = useAppSelector(state => state.session.member?.alertRadiusKm);
  const { icon, tone, destination } = APPEARANCE_BY_COVERAGE[coverage];
  const handlersByDestination = {
    permissions: () => navigation.navigate('Permissions'),
    settings: () => navigation.navigate('Tabs', { screen: 'Settings' }),
  };
  return (
    <SlotCard
      icon={icon}
      tone={tone}
      title={t(`home.coverage.${coverage}.title`)}
      detail={t(`home.coverage.${coverage}.detail`, {
        radius: formatDistance(t, (radiusKm ?? 0) * 1000),
      })}
      wrappingText="detail"
      isNarrow={isNarrow}
      onPress={destination && handlersByDestination[destination]}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type {
  PermissionGroup,
  PermissionItem,
} from '../../services/permissions/permissionItems';
import {
  openPermissionSettings,
  requestPermissions,
} from '../../services/permissions/permissionRequests';
import { useAppDispatch } from '../../store/hooks';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

const ICON_BY_GROUP: Record<PermissionGroup, IconName> = {
  location: 'my-location',
  notifications: 'notifications',
  microphone: 'mic',
  camera: 'videocam',
  unrestrictedBattery: 'battery-full',
};

export function PermissionRow({ item }: { item: PermissionItem }) {
  const { group, state, name, isRequestable } = item;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const title = t(`permissions.titles.${group}`);
  const isRestricted = state === 'limited' || state === 'denied';
  const [initialState] = useState(state);
  useAnnouncement(
    state === initialState || state === 'unrequested'
      ? null
      : `${title}: ${t(`permissions.${state}`)}`,
  );

  const renderButton = (label: string, onPress: () => void) => (
    <Button
      variant="tonal"
      size="small"
      label={label}
      accessibilityLabel={`${label}: ${title}`}
      onPress={onPress}
    />
  );
  const requestPermission = () => void dispatch(requestPermissions([name]));

  const grantedIcon = (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${t('permissions.granted')}`}
    >
      <Icon name="check-circle" color={palette.safe.foreground} size={24} />
    </View>
  );
  const accessoryByState = {
    granted: undefined,
    unrequested: renderButton(t('permissions.allow'), requestPermission),
    limited: <Pill tone="caution" label={t('permissions.limited')} />,
    denied: <Pill tone="caution" label={t('permissions.denied')} />,
  };

  return (
    <View>
      <ListRow
        leading={
          <IconTile
            icon={ICON_BY_GROUP[group]}
            tone={isRestricted ? 'caution' : 'info'}
          />
        }
        title={title}
        detail={t(`permissions.details.${name}`)}
        trailing={state === 'granted' ? grantedIcon : undefined}
        accessory={accessoryByState[state]}
      />
      {isRestricted && (
        <View style={styles.explanation}>
          <Text variant="detail">{t(`permissions.limits.${name}`)}</Text>
          {isRequestable &&
            renderButton(t('permissions.allow'), requestPermission)}
          {item.wasDenied &&
            renderButton(t('permissions.openSettings'), () =>
              dispatch(openPermissionSettings(name)),
            )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: space.md, padding: space.lg, paddingTop: 0 },
});

import {
  getDistanceM,
  type Helper,
  isPositionStale,
  type Position,
} from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDistance } from '../../i18n/formatDistance';
import { formatFacts } from '../../i18n/formatList';
import { formatName } from '../../i18n/formatName';
import { formatAge, formatTravelTime } from '../../i18n/formatTime';
import { useAppSelector } from '../../store/hooks';
import { selectSenderPosition } from '../../store/selectors/senderSelectors';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { VerifiedName } from '../common/VerifiedName';
import { HelperSignalText } from '../signals/HelperSignalText';

/** A stale position shows its age in place of a travel time. */
function HelperDistance({ location }: { location: Position | null }) {
  const { t } = useTranslation();
  const senderPosition = useAppSelector(selectSenderPosition);
  const nowMs = useServerTime();
  if (!location || !senderPosition) {
    return <Text variant="detail">{t('alarm.helper.noPosition')}</Text>;
  }
  const distanceM = getDistanceM(senderPosition, location);
  const ageMs = nowMs - Date.parse(location.at);
  return (
    <Text variant="detail">
      {formatFacts(
        t('alarm.distanceAway', { distance: formatDistance(t, distanceM) }),
        isPositionStale(ageMs, 'alarm')
          ? formatAge(t, ageMs)
          : formatTravelTime(t, distanceM),
      )}
    </Text>
  );
}

interface Props {
  helper: Helper;
  isEmphasized: boolean;
  onConfirm: () => void;
}

export function HelperCard({ helper, isEmphasized, onConfirm }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const { id, displayName } = helper;
  const name = formatName(t, helper.displayName);
  const hasArrived = helper.state === 'arrived';
  // The list reorders as helpers move, which must not repeat the announcement.
  const [wasFirstAtMount] = useState(isEmphasized);
  // Spoken prompts are silent under a screen reader, so the first helper is announced here.
  useAnnouncement(
    wasFirstAtMount && !hasArrived ? t('prompts.helperComing', { name }) : null,
  );
  useAnnouncement(hasArrived ? `${name}. ${t('alarm.helper.arrived')}` : null);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar displayName={helper.displayName} />
        <View style={styles.texts}>
          <VerifiedName displayName={helper.displayName} />
          <HelperDistance location={helper.location} />
          <HelperSignalText helper={helper} />
          {hasArrived && (
            <Text variant="detailStrong" color={palette.safe.foreground}>
              {t('alarm.helper.arrived')}
            </Text>
          )}
          {helper.helperCode !== null && (
            <Text variant="detailStrong">
              {t('alarm.helper.code', { code: helper.helperCode })}
            </Text>
          )}
        </View>
        <IconButton
          icon="block"
          color={palette.quietText}
          label={`${t('safety.blocks.block')}: ${name}`}
          onPress={() =>
            navigation.navigate('BlockHelper', { member: { id, displayName } })
          }
        />
      </View>
      {helper.isConfirmedBySender ? (
        <Callout
          announced
          tone="info"
          icon="hourglass-top"
          message={t('alarm.helper.waiting')}
        />
      ) : (
        <Button
          size="small"
          variant={isEmphasized ? 'safe' : 'outlined'}
          label={t('alarm.helper.confirm')}
          accessibilityLabel={`${t('alarm.helper.confirm')}: ${name}`}
          onPress={onConfirm}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});

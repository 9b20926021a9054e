import { StyleSheet, View } from 'react-native';
import { formatMonogram } from '../../i18n/formatName';
import { radii } from '../../theme/metrics';
import { brandColors } from '../../theme/palette';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { MarkerHalo } from './MarkerHalo';

const COLORS_BY_KIND = {
  self: brandColors.helperMarker,
  selfInAlarm: brandColors.sosProgress,
  sender: brandColors.call,
  helper: brandColors.helperMarker,
  walker: brandColors.helperMarker,
  overdueWalker: brandColors.cautionMarker,
  destination: brandColors.destinationMarker,
};

export interface MarkerAppearance {
  kind: keyof typeof COLORS_BY_KIND;
  /** Shown as a monogram. Without it, a member is shown as an icon. */
  displayName?: string | null;
  isStale?: boolean;
}

function MarkerSymbol({ kind, displayName }: MarkerAppearance) {
  if (!displayName) {
    const icon = kind === 'destination' ? 'home' : 'person';
    return <Icon name={icon} color={brandColors.white} size={18} />;
  }
  return (
    <Text
      variant="captionStrong"
      color={brandColors.white}
      allowFontScaling={false}
    >
      {formatMonogram(displayName)}
    </Text>
  );
}

export function MarkerView({ kind, displayName, isStale }: MarkerAppearance) {
  const color = isStale ? brandColors.staleMarker : COLORS_BY_KIND[kind];
  const isDot = kind === 'self' || kind === 'selfInAlarm';
  const isAlarm = kind === 'sender' || kind === 'selfInAlarm';
  return (
    <View style={styles.frame}>
      {!isStale && kind !== 'helper' && (
        <MarkerHalo color={color} isPulsing={isAlarm} />
      )}
      <View
        style={[styles.badge, isDot && styles.dot, { backgroundColor: color }]}
      >
        {!isDot && <MarkerSymbol kind={kind} displayName={displayName} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2.5,
    borderColor: brandColors.white,
  },
  dot: { width: 22, height: 22, borderWidth: 3 },
});

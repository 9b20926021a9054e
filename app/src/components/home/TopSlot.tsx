import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { selectHomeAlarmIds } from '../../store/selectors/alarmSelectors';
import { radii, sizes, space } from '../../theme/metrics';
import { useFontScale } from '../../theme/textRenderer';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FontScaleLimit } from '../layout/FontScaleLimit';
import { Sheet } from '../layout/Sheet';
import { type AlarmRouteName, HomeAlarmCard } from './HomeAlarmCard';
import { ReadinessCard } from './ReadinessCard';

const MIN_REGULAR_WIDTH = 370;

/** Shows the most urgent card. A button beside it lists the rest. */
export function TopSlot() {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const alarmIds = useAppSelector(selectHomeAlarmIds, shallowEqual);
  const [firstId, ...otherIds] = alarmIds;
  const hasOtherActiveAlarm = useAppSelector(state =>
    otherIds.some(alarmId => alarmId in state.alarms.activeById),
  );
  const [isListOpen, setIsListOpen] = useState(false);
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const hasOthers = otherIds.length > 0;
  const moreColors = palette[hasOtherActiveAlarm ? 'danger' : 'neutral'];

  if (isListOpen && !hasOthers) {
    setIsListOpen(false);
  }

  function openAlarm(routeName: AlarmRouteName, alarmId: string) {
    navigation.navigate(routeName, { alarmId });
  }

  if (firstId === undefined) {
    return <ReadinessCard isNarrow={isNarrow} />;
  }
  return (
    <View style={styles.row}>
      <View style={styles.firstCard}>
        <HomeAlarmCard
          alarmId={firstId}
          announced
          isNarrow={isNarrow || hasOthers}
          onOpen={openAlarm}
        />
      </View>
      {hasOthers && (
        <Touchable
          aria-label={t('home.more.accessibilityLabel', {
            count: otherIds.length,
          })}
          onPress={() => setIsListOpen(true)}
          style={[styles.more, { backgroundColor: moreColors.tint }]}
        >
          <Text variant="heading" color={moreColors.foreground}>
            +{otherIds.length}
          </Text>
          <Text variant="captionStrong" color={moreColors.foreground}>
            {t('home.more.label')}
          </Text>
        </Touchable>
      )}
      {isListOpen && (
        <Sheet
          title={t('home.more.title')}
          onClose={() => setIsListOpen(false)}
        >
          <FontScaleLimit region="pinned">
            {alarmIds.map(alarmId => (
              <HomeAlarmCard
                key={alarmId}
                alarmId={alarmId}
                isNarrow={isNarrow}
                onOpen={openAlarm}
              />
            ))}
          </FontScaleLimit>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: space.sm },
  firstCard: { flex: 1 },
  more: {
    width: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useAppSelector } from '../../store/hooks';
import { Text } from '../common/Text';
import { ConfirmHelperSheet } from './ConfirmHelperSheet';
import { HelperCard } from './HelperCard';

/** Helpers who have arrived come first, then the nearest. */
export function HelperList() {
  const { t } = useTranslation();
  const alarmId = useAppSelector(state => state.sos.alarm?.id);
  const helpers = useAppSelector(state => state.sos.alarm?.helpers) ?? [];
  const goingCount = useAppSelector(state => state.sos.alarm?.goingCount) ?? 0;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedHelper = helpers.find(({ id }) => id === selectedId);
  const unlistedCount = goingCount - helpers.length;
  const sortedHelpers = [
    ...helpers.filter(({ state }) => state === 'arrived'),
    ...helpers.filter(({ state }) => state === 'going'),
  ];

  // The sheet must not reopen if a helper who withdrew sets off again.
  if (selectedId !== null && !selectedHelper) {
    setSelectedId(null);
  }

  return (
    <>
      {sortedHelpers.map((helper, index) => (
        <Animated.View key={helper.id} entering={FadeInDown}>
          <HelperCard
            helper={helper}
            isEmphasized={index === 0}
            onConfirm={() => setSelectedId(helper.id)}
          />
        </Animated.View>
      ))}
      {unlistedCount > 0 && (
        <Text variant="detail" centered>
          {t('alarm.active.unlistedHelpers', { count: unlistedCount })}
        </Text>
      )}
      {alarmId !== undefined && selectedHelper && (
        <ConfirmHelperSheet
          alarmId={alarmId}
          helper={selectedHelper}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

import { MINUTE_MS } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../hooks/usePorts';
import { formatDuration } from '../../i18n/formatTime';
import { usePalette } from '../../theme/usePalette';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

const STEP_MIN = 5;

interface Props {
  label: string;
  detail: string;
  minutes: number;
  min: number;
  max: number;
  onChange: (minutes: number) => void;
}

export function MinuteStepper({
  label,
  detail,
  minutes,
  min,
  max,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const { action } = usePalette();
  const { screenReader } = usePorts();
  const formatValue = (value: number) =>
    `${label}: ${formatDuration(t, value * MINUTE_MS)}`;

  function addMinutes(deltaMin: number): void {
    const value = Math.min(Math.max(minutes + deltaMin, min), max);
    onChange(value);
    screenReader.announce(formatValue(value));
  }

  return (
    <ListRow
      title={formatValue(minutes)}
      detail={detail}
      accessory={
        <View style={styles.buttons}>
          <IconButton
            icon="remove-circle"
            color={action}
            label={t('walk.times.decrease', { label, minutes: STEP_MIN })}
            onPress={() => addMinutes(-STEP_MIN)}
          />
          <IconButton
            icon="add-circle"
            color={action}
            label={t('walk.times.increase', { label, minutes: STEP_MIN })}
            onPress={() => addMinutes(STEP_MIN)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });

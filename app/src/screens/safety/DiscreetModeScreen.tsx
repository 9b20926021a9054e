import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { usePorts } from '../../hooks/usePorts';
import { callPort } from '../../services/callPort';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  discreetModeChanged,
  selectIsDiscreet,
} from '../../store/slices/safetySlice';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

const PATTERN_ROWS = [
  { pattern: 'sent', icon: 'check', tone: 'safe' },
  { pattern: 'notSent', icon: 'signal-cellular-off', tone: 'caution' },
  { pattern: 'helperComing', icon: 'directions-run', tone: 'info' },
] as const;

export function DiscreetModeScreen() {
  const { t } = useTranslation();
  const ports = usePorts();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const isDiscreet = useAppSelector(selectIsDiscreet);
  return (
    <Screen header={<TitleBar title={t('discreet.title')} />}>
      <Card style={styles.card}>
        <SwitchRow
          label={t('discreet.switch')}
          isOn={isDiscreet}
          onChange={isOn => dispatch(discreetModeChanged(isOn))}
        />
        <Text variant="detail">{t('discreet.message')}</Text>
      </Card>
      <Section title={t('discreet.patterns.title')}>
        <ListGroup>
          {PATTERN_ROWS.map(({ pattern, icon, tone }) => (
            <ListRow
              key={pattern}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`discreet.patterns.${pattern}.title`)}
              detail={t(`discreet.patterns.${pattern}.detail`)}
              trailing={<Icon name="vibration" color={palette.action} />}
              onPress={() =>
                callPort(ports, () => ports.haptics.vibrate(pattern))
              }
            />
          ))}
        </ListGroup>
      </Section>
      <Text variant="detail">{t('discreet.limits')}</Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.sm },
});

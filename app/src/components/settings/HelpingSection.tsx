import {
  MAX_ALERT_RADIUS_KM,
  type Member,
  MIN_ALERT_RADIUS_KM,
} from '@bavn/protocol';
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlertRadius } from '../../hooks/useAlertRadius';
import { formatDistance } from '../../i18n/formatDistance';
import { formatFailure } from '../../i18n/formatFailure';
import { sizes, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';

// In meters, because accessibility values are integers.
const MIN_RADIUS_M = MIN_ALERT_RADIUS_KM * 1000;
const MAX_RADIUS_M = MAX_ALERT_RADIUS_KM * 1000;
const STEP_M = 500;

interface SliderProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

function RadiusSlider({ radiusKm, onChange }: SliderProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const radiusM = Math.round(radiusKm * 1000);
  const handleChange = (valueM: number) => onChange(valueM / 1000);
  return (
    <>
      <Slider
        // The native slider ignores aria-* props.
        accessibilityLabel={t('settings.radius.slider')}
        accessibilityValue={{ text: formatDistance(t, radiusM) }}
        aria-valuemin={MIN_RADIUS_M}
        aria-valuemax={MAX_RADIUS_M}
        aria-valuenow={radiusM}
        aria-valuetext={formatDistance(t, radiusM)}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={STEP_M}
        value={radiusM}
        tapToSeek
        onValueChange={handleChange}
        onSlidingComplete={handleChange}
        minimumTrackTintColor={palette.action}
        maximumTrackTintColor={palette.line}
        thumbTintColor={palette.action}
        style={styles.slider}
      />
      <View aria-hidden style={styles.limits}>
        <Text variant="detail">{formatDistance(t, MIN_RADIUS_M)}</Text>
        <Text variant="detail">{formatDistance(t, MAX_RADIUS_M)}</Text>
      </View>
    </>
  );
}

export function HelpingSection({ member }: { member: Member }) {
  const { t } = useTranslation();
  const { radiusKm, error, changeRadius, setIsEnabled } = useAlertRadius(
    member.alertRadiusKm,
  );
  return (
    <Section title={t('settings.sections.helping')}>
      <Card style={styles.card}>
        <SwitchRow
          label={
            radiusKm === null
              ? t('settings.radius.off')
              : t('settings.radius.on', {
                  radius: formatDistance(t, radiusKm * 1000),
                })
          }
          isOn={radiusKm !== null}
          onChange={setIsEnabled}
        />
        {radiusKm === null ? (
          <Text variant="detail">{t('settings.radius.offDetail')}</Text>
        ) : (
          <RadiusSlider radiusKm={radiusKm} onChange={changeRadius} />
        )}
      </Card>
      {error && (
        <Callout
          announced
          message={t('settings.radius.notSaved', {
            reason: formatFailure(t, error),
          })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.sm, paddingBottom: space.md },
  slider: { height: sizes.touchTarget },
  limits: { flexDirection: 'row', justifyContent: 'space-between' },
});

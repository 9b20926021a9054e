import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFocusProps } from '../../hooks/useFocusProps';
import { useHoldGesture } from '../../hooks/useHoldGesture';
import { type HoldSource, useSosHold } from '../../hooks/useSosHold';
import { radii } from '../../theme/metrics';
import { brandColors } from '../../theme/palette';
import { Text } from '../common/Text';
import { HoldRing } from './HoldRing';

const COMPACT_DIAMETER = 96;

interface Props {
  /** Including the ring. Defaults to the compact size. */
  diameter?: number;
  /** Changes the color and every label, so that it cannot pass for the real button. */
  isPractice?: boolean;
  onHoldCompleted: () => void;
  onHoldChange?: (source: HoldSource | null) => void;
  /** When set, the first touch calls it and no hold starts. */
  onBlockedTouch?: () => void;
}

/** Keep it out of scroll views, which would take over a drifting touch. */
export function SosButton({
  diameter = COMPACT_DIAMETER,
  isPractice = false,
  onHoldCompleted,
  onHoldChange,
  onBlockedTouch,
}: Props) {
  const { t } = useTranslation();
  const focusProps = useFocusProps();
  const { hold, startHold, cancelHold } = useSosHold(onHoldCompleted);
  const textKey = isPractice ? 'practice.button' : 'alarm.sos';
  const holdSource = hold?.source ?? null;
  const isAssistiveHold = holdSource === 'assistive';
  const handleTouch = onBlockedTouch ?? startHold;
  const gesture = useHoldGesture(() => handleTouch('touch'), cancelHold);

  useEffect(() => {
    onHoldChange?.(holdSource);
  }, [holdSource, onHoldChange]);
  useAnnouncement(isAssistiveHold ? t(`${textKey}.countdownStarted`) : null);

  function toggleAssistiveHold() {
    if (hold) {
      cancelHold();
    } else {
      handleTouch('assistive');
    }
  }

  function handlePress({ nativeEvent }: GestureResponderEvent) {
    // A press from a keyboard, a switch or TalkBack has no pointer coordinates.
    if (!nativeEvent.pageX && !nativeEvent.pageY) {
      toggleAssistiveHold();
    }
  }

  const ringWidth = Math.max(5, Math.round(diameter / 24));
  const fontSize = Math.round(diameter * (hold ? 0.34 : 0.22));
  return (
    <GestureDetector gesture={gesture}>
      <Pressable
        role="button"
        android_disableSound
        aria-label={t(`${textKey}.${isAssistiveHold ? 'stop' : 'label'}`)}
        accessibilityHint={isAssistiveHold ? undefined : t(`${textKey}.hint`)}
        onAccessibilityTap={toggleAssistiveHold}
        onPress={handlePress}
        {...focusProps}
        style={{ width: diameter, height: diameter, padding: 2 * ringWidth }}
      >
        <HoldRing
          diameter={diameter}
          strokeWidth={ringWidth}
          isFilling={hold !== null}
          isPractice={isPractice}
        />
        <View style={[styles.disc, isPractice && styles.practiceDisc]}>
          <Text
            variant="display"
            color={brandColors.white}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: 1.25 * fontSize }}
          >
            {hold?.secondsLeft ?? t('alarm.sos.label')}
          </Text>
          {isPractice && (
            <Text
              variant="label"
              color={brandColors.flame}
              allowFontScaling={false}
            >
              {t('practice.button.caption')}
            </Text>
          )}
        </View>
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: brandColors.sos,
    pointerEvents: 'none',
  },
  practiceDisc: { backgroundColor: brandColors.hero },
});

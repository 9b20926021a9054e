import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAcceptedContacts } from '../../hooks/useAcceptedContacts';
import type { HoldSource } from '../../hooks/useSosHold';
import { raiseAlarm } from '../../services/alarm/sosCommands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useLimitedFontScale } from '../../theme/fontScaleLimits';
import { space } from '../../theme/metrics';
import { SosButton } from '../alarm/SosButton';
import { Text } from '../common/Text';

const MIN_DIAMETER = 96;
const MAX_DIAMETER = 244;
const CAPTION_TEXT_HEIGHT = 44;

interface Props {
  holdSource: HoldSource | null;
  onHoldChange: (source: HoldSource | null) => void;
  onBlockedTouch?: () => void;
}

function RecipientSummary() {
  const { t } = useTranslation();
  const count = useAcceptedContacts()?.length;
  const locationStatus = useAppSelector(
    state => state.permissions.statuses?.location,
  );
  if (locationStatus && locationStatus !== 'granted') {
    return t(`home.recipients.${count === 0 ? 'nobody' : 'circleOnly'}`);
  }
  if (count === undefined) {
    return t('home.recipients.unknownCircle');
  }
  return t(`home.recipients.${count > 0 ? 'withCircle' : 'emptyCircle'}`, {
    count,
  });
}

function getCaption(
  t: TFunction,
  holdSource: HoldSource | null,
  isBlocked: boolean,
) {
  if (holdSource) {
    return {
      title: t(`home.hold.${holdSource}.title`),
      detail: t(`home.hold.${holdSource}.detail`),
    };
  }
  if (isBlocked) {
    return {
      title: t('billing.sosBlocked.title'),
      detail: t('billing.sosBlocked.detail'),
    };
  }
  return { title: t('home.hold.idle.title'), detail: <RecipientSummary /> };
}

/** SOS and its caption, sized to the space between Home's fixed slots. */
export function SosPanel({ holdSource, onHoldChange, onBlockedTouch }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [panelHeight, setPanelHeight] = useState(Infinity);
  const caption = getCaption(t, holdSource, onBlockedTouch !== undefined);
  const captionHeight = space.md + CAPTION_TEXT_HEIGHT * useLimitedFontScale();
  const availableHeight = panelHeight - captionHeight - space.lg;
  return (
    <View
      style={styles.panel}
      // A hidden screen reports a height of 0.
      onLayout={({ nativeEvent: { layout } }) =>
        setPanelHeight(previousHeight => layout.height || previousHeight)
      }
    >
      <SosButton
        diameter={Math.min(
          Math.max(availableHeight, MIN_DIAMETER),
          MAX_DIAMETER,
        )}
        onHoldChange={onHoldChange}
        onBlockedTouch={onBlockedTouch}
        onHoldCompleted={() => dispatch(raiseAlarm())}
      />
      <View style={[styles.caption, { height: captionHeight }]}>
        <Text variant="heading" centered numberOfLines={1} adjustsFontSizeToFit>
          {caption.title}
        </Text>
        <Text variant="detail" centered numberOfLines={1} adjustsFontSizeToFit>
          {caption.detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { alignSelf: 'stretch', justifyContent: 'flex-end', gap: 2 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../components/common/BrandMark';
import { Callout } from '../../components/common/Callout';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Text } from '../../components/common/Text';
import { LanguageSwitch } from '../../components/join/LanguageSwitch';
import { MitIdSignIn } from '../../components/join/MitIdSignIn';
import { WelcomeLinks } from '../../components/join/WelcomeLinks';
import { ScrollingBody } from '../../components/layout/ScrollingBody';
import { useAppSelector } from '../../store/hooks';
import { radii, space } from '../../theme/metrics';
import { brandColors } from '../../theme/palette';
import { useFontScale } from '../../theme/textRenderer';
import { usePalette } from '../../theme/usePalette';

const FEATURES = [
  { name: 'identity', icon: 'verified-user' },
  { name: 'alarm', icon: 'campaign' },
  { name: 'walk', icon: 'directions-walk' },
] as const;

/** Below this window height the content scrolls, so the disclaimer comes first. */
const MIN_REGULAR_HEIGHT = 760;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const endReason = useAppSelector(state => state.session.endReason);
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const pageStyle = { backgroundColor: palette.page };
  const disclaimer = (
    <Card style={[styles.disclaimer, !isCompact && styles.bottomAligned]}>
      <Text variant="detail">{t('join.disclaimer')}</Text>
    </Card>
  );

  return (
    <View style={[styles.fill, pageStyle, { paddingBottom: insets.bottom }]}>
      <ScrollingBody
        contentStyle={styles.content}
        footer={<MitIdSignIn purpose="session" />}
      >
        <View style={styles.hero}>
          <BrandMark size={isCompact ? 64 : 104} color={brandColors.white} />
          <Text role="heading" variant="display" color={brandColors.white}>
            {t('common.appName')}
          </Text>
          <Text color={brandColors.heroText} centered>
            {t('join.tagline')}
          </Text>
          <LanguageSwitch />
        </View>
        <View style={[styles.sheet, pageStyle]}>
          {endReason !== null && endReason !== 'signedOut' && (
            <Callout
              announced
              tone="info"
              icon="info"
              message={t(`join.sessionEnd.${endReason}`)}
            />
          )}
          {isCompact && disclaimer}
          {FEATURES.map(({ name, icon }) => (
            <View key={name} style={styles.feature}>
              <IconTile icon={icon} />
              <View style={styles.fill}>
                <Text variant="label">{t(`join.features.${name}.title`)}</Text>
                <Text variant="detail">
                  {t(`join.features.${name}.detail`)}
                </Text>
              </View>
            </View>
          ))}
          {!isCompact && disclaimer}
          <WelcomeLinks />
        </View>
      </ScrollingBody>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    gap: 0,
    padding: 0,
    paddingBottom: 0,
    backgroundColor: brandColors.hero,
  },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.lg,
  },
  sheet: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  feature: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disclaimer: { paddingVertical: space.md },
  bottomAligned: { marginTop: 'auto' },
});

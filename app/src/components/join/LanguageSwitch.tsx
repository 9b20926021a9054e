import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { languageSelected } from '../../store/slices/preferencesSlice';
import { space } from '../../theme/metrics';
import { brandColors } from '../../theme/palette';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FontScaleLimit } from '../layout/FontScaleLimit';

/** Positions itself in the top right corner of Welcome's hero. */
export function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const otherLanguage = i18n.language === 'da' ? 'en' : 'da';
  return (
    <Touchable
      onPress={() => dispatch(languageSelected(otherLanguage))}
      style={styles.button}
    >
      <Icon name="language" color={brandColors.heroText} size={18} />
      <FontScaleLimit region="pinned">
        <Text variant="detailStrong" color={brandColors.heroText}>
          {t('join.otherLanguage')}
        </Text>
      </FontScaleLimit>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: space.xs,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});

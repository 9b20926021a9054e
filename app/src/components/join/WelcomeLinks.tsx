import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useExternalLink } from '../../hooks/useExternalLink';
import { useAppDispatch } from '../../store/hooks';
import { languageSelected } from '../../store/slices/preferencesSlice';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

const OFFICIAL_SOURCES = ['emergency', 'mitId'] as const;

/** The official sources, the privacy text, and the switch to the other language. */
export function WelcomeLinks() {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { openUrl, errorMessage } = useExternalLink();

  return (
    <>
      <View style={styles.row}>
        {OFFICIAL_SOURCES.map(source => (
          <Button
            key={source}
            variant="link"
            size="small"
            label={t(`join.links.${source}.label`)}
            onPress={() => openUrl(t(`join.links.${source}.url`))}
          />
        ))}
        <Button
          variant="link"
          size="small"
          label={t('about.privacy')}
          onPress={() =>
            navigation.navigate('LegalDocument', { document: 'privacy' })
          }
        />
        <Button
          variant="link"
          size="small"
          label={t('join.otherLanguage')}
          onPress={() =>
            dispatch(languageSelected(i18n.language === 'da' ? 'en' : 'da'))
          }
        />
      </View>
      {errorMessage !== null && <Callout announced message={errorMessage} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useExternalLink } from '../../hooks/useExternalLink';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

const OFFICIAL_SOURCES = ['emergency', 'mitId'] as const;

/** The official sources and the privacy text. */
export function WelcomeLinks() {
  const { t } = useTranslation();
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
      </View>
      {errorMessage !== null && <Callout announced message={errorMessage} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../hooks/usePorts';
import { useAppDispatch } from '../../store/hooks';
import { languageSelected } from '../../store/slices/preferencesSlice';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

const OFFICIAL_SOURCES = ['emergency', 'mitId'] as const;

/** The official sources, and the switch to the other language. */
export function WelcomeLinks() {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const { externalApps } = usePorts();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  function openUrl(url: string): void {
    setFailedUrl(null);
    externalApps.openUrl(url).catch(() => setFailedUrl(url));
  }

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
          label={t('join.otherLanguage')}
          onPress={() =>
            dispatch(languageSelected(i18n.language === 'da' ? 'en' : 'da'))
          }
        />
      </View>
      {failedUrl !== null && (
        <Callout announced message={t('join.linkFailed', { url: failedUrl })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

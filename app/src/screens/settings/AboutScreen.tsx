import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/common/BrandMark';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { FactList } from '../../components/settings/FactList';
import { LinkList } from '../../components/settings/LinkList';
import { VersionLabel } from '../../components/settings/VersionLabel';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

const OFFICIAL_SOURCES = ['emergency', 'mitId'] as const;

const CREDITS = [
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'geoNames', url: 'https://www.geonames.org/' },
  { name: 'inter', url: 'https://github.com/rsms/inter' },
  {
    name: 'materialIcons',
    url: 'https://github.com/google/material-design-icons',
  },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Screen header={<TitleBar title={t('about.title')} />}>
      <View style={styles.brand}>
        <BrandMark size={72} color={palette.logo} />
        <Text variant="title">{t('common.appName')}</Text>
        <VersionLabel />
      </View>
      <FactList
        facts={[
          { icon: 'info', text: t('join.disclaimer') },
          { icon: 'call', text: t('about.emergency') },
          { icon: 'dns', text: t('about.hosting') },
        ]}
      />
      <Section title={t('about.sources.title')}>
        <LinkList
          links={OFFICIAL_SOURCES.map(source => ({
            title: t(`join.links.${source}.label`),
            detail: t(`about.sources.${source}`),
            url: t(`join.links.${source}.url`),
          }))}
        />
      </Section>
      <Section title={t('about.credits.title')}>
        <LinkList
          links={CREDITS.map(({ name, url }) => ({
            title: t(`about.credits.${name}.title`),
            detail: t(`about.credits.${name}.detail`),
            url,
          }))}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.xs, marginBottom: space.sm },
});

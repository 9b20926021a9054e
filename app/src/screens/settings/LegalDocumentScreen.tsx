import { languageSchema, LEGAL_DOCUMENTS } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/common/Callout';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>) {
  const { i18n } = useTranslation();
  const documents = LEGAL_DOCUMENTS[languageSchema.parse(i18n.language)];
  const { title, summary, sections } = documents[route.params.document];
  return (
    <Screen header={<TitleBar title={title} />}>
      <Callout tone="info" icon="info" message={summary} />
      {Object.values(sections).map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          {paragraphs.map(paragraph => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.md },
});

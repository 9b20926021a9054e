import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function SupportSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.sections.support')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="feedback" />}
          title={t('settings.report.title')}
          onPress={() => navigation.navigate('ProblemReport')}
        />
        <ListRow
          leading={<IconTile icon="info" />}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          leading={<IconTile icon="description" />}
          title={t('about.terms')}
          onPress={() =>
            navigation.navigate('LegalDocument', { document: 'terms' })
          }
        />
      </ListGroup>
    </Section>
  );
}

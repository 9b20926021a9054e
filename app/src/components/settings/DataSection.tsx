import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.sections.data')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="privacy-tip" />}
          title={t('about.privacy')}
          onPress={() =>
            navigation.navigate('LegalDocument', { document: 'privacy' })
          }
        />
        <ListRow
          leading={<IconTile icon="file-download" />}
          title={t('settings.export.title')}
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          leading={<IconTile icon="delete" tone="danger" />}
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Section>
  );
}

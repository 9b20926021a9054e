import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function SafetySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.sections.safety')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="pin" />}
          title={t('duress.test.title')}
          onPress={() => navigation.navigate('TestPin')}
        />
        <ListRow
          leading={<IconTile icon="enhanced-encryption" />}
          title={t('duress.title')}
          onPress={() => navigation.navigate('DuressPin')}
        />
      </ListGroup>
    </Section>
  );
}

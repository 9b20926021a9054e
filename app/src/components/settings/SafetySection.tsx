import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectIsDiscreet } from '../../store/slices/safetySlice';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function SafetySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDiscreet = useAppSelector(selectIsDiscreet);
  return (
    <Section title={t('settings.sections.safety')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="verified-user" />}
          title={t('readiness.title')}
          onPress={() => navigation.navigate('Readiness')}
        />
        <ListRow
          leading={<IconTile icon="school" />}
          title={t('practice.title')}
          onPress={() => navigation.navigate('Practice')}
        />
        <ListRow
          leading={<IconTile icon="vibration" />}
          title={t('discreet.title')}
          trailing={t(isDiscreet ? 'discreet.on' : 'discreet.off')}
          onPress={() => navigation.navigate('DiscreetMode')}
        />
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
        <ListRow
          leading={<IconTile icon="visibility" />}
          title={t('safety.visibility.title')}
          detail={t('safety.visibility.rowDetail')}
          onPress={() => navigation.navigate('Visibility')}
        />
        <ListRow
          leading={<IconTile icon="flag" />}
          title={t('safety.misuse.title')}
          onPress={() => navigation.navigate('Misuse')}
        />
      </ListGroup>
    </Section>
  );
}

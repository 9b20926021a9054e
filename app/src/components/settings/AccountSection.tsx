import type { Member } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../hooks/useEntitlement';
import { formatEntitlement } from '../../i18n/formatEntitlement';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { LanguageRow } from './LanguageRow';

export function AccountSection({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlement = useEntitlement(member);
  return (
    <Section title={t('settings.sections.account')}>
      <ListGroup>
        <LanguageRow savedLanguage={member.language} />
        <ListRow
          leading={<IconTile icon="dialpad" />}
          title={t('settings.changePin')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <ListRow
          leading={<IconTile icon="app-settings-alt" />}
          title={t('permissions.title')}
          onPress={() => navigation.navigate('Permissions')}
        />
        <ListRow
          leading={
            <IconTile
              icon="credit-card"
              tone={entitlement.needsAttention ? 'caution' : 'info'}
            />
          }
          title={t('billing.title')}
          trailing={formatEntitlement(t, entitlement)}
          onPress={() => navigation.navigate('Subscription')}
        />
      </ListGroup>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { useAcceptedContacts } from '../../hooks/useAcceptedContacts';
import { formatList } from '../../i18n/formatList';
import { formatSubjectName } from '../../i18n/formatName';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const CIRCLE_SITUATIONS = [
  { situation: 'alarm', icon: 'campaign', tone: 'danger' },
  { situation: 'walk', icon: 'directions-walk', tone: 'info' },
  { situation: 'missing', icon: 'timer-off', tone: 'caution' },
] as const;

export function VisibilityRules() {
  const { t } = useTranslation();
  const contacts = useAcceptedContacts();
  const names = contacts
    ? formatList(
        t,
        contacts.map(({ displayName }) => formatSubjectName(t, displayName)),
      )
    : t('safety.visibility.circle');
  const detailKey = contacts?.length === 0 ? 'emptyCircle' : 'withCircle';
  return (
    <Section title={t('safety.visibility.when')}>
      <ListGroup>
        {CIRCLE_SITUATIONS.map(({ situation, ...tileProps }) => (
          <ListRow
            key={situation}
            leading={<IconTile {...tileProps} />}
            title={t(`safety.visibility.${situation}.title`)}
            detail={t(`safety.visibility.${situation}.${detailKey}`, { names })}
          />
        ))}
        <ListRow
          leading={<IconTile icon="directions-run" />}
          title={t('safety.visibility.helping.title')}
          detail={t('safety.visibility.helping.detail')}
        />
      </ListGroup>
    </Section>
  );
}

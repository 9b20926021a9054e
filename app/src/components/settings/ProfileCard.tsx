import type { Member } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../common/Avatar';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { VerifiedName } from '../common/VerifiedName';

export function ProfileCard({ member }: { member: Member }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar displayName={member.displayName} />}
        title={<VerifiedName displayName={member.displayName} />}
        detail={t('settings.verified')}
      />
    </ListGroup>
  );
}

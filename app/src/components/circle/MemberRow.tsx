import type { MemberSummary } from '@bavn/protocol';
import type { ComponentProps } from 'react';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { VerifiedName } from '../common/VerifiedName';

interface Props extends Omit<
  ComponentProps<typeof ListRow>,
  'leading' | 'title'
> {
  member: MemberSummary;
}

export function MemberRow({ member: { displayName }, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar displayName={displayName} />}
      title={<VerifiedName displayName={displayName} />}
    />
  );
}

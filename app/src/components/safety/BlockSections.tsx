import type { Block, BlockCandidate, BlockList } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { formatName } from '../../i18n/formatName';
import { formatDate } from '../../i18n/formatTime';
import { MemberRow } from '../circle/MemberRow';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

function BlockRow({ block: { id, member, createdAt } }: { block: Block }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactScreen();
  const name = member
    ? formatName(t, member.displayName)
    : t('safety.blocks.deletedAccount');
  return (
    <ListRow
      leading={
        isCompact ? undefined : (
          <Avatar displayName={member?.displayName ?? null} tone="neutral" />
        )
      }
      title={name}
      detail={t(`safety.blocks.${member ? 'since' : 'deletedDetail'}`, {
        date: formatDate(t, createdAt, 'dateWithYear'),
      })}
      accessory={
        <Button
          variant="outlined"
          size="small"
          label={t('safety.blocks.unblock')}
          accessibilityLabel={`${t('safety.blocks.unblock')}: ${name}`}
          onPress={() => navigation.navigate('Unblock', { blockId: id })}
        />
      }
    />
  );
}

function CandidateRow({ candidate }: { candidate: BlockCandidate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { relation, metAt, ...member } = candidate;
  return (
    <MemberRow
      member={member}
      detail={t(`safety.blocks.relations.${relation}`, {
        date: formatDate(t, metAt),
      })}
      onPress={() => navigation.navigate('BlockMember', { member })}
    />
  );
}

export function BlockSections({ blocks, candidates }: BlockList) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('safety.blocks.blockedTitle')}>
        {blocks.length > 0 ? (
          <ListGroup>
            {blocks.map(block => (
              <BlockRow key={block.id} block={block} />
            ))}
          </ListGroup>
        ) : (
          <Text variant="detail">{t('safety.blocks.noneBlocked')}</Text>
        )}
      </Section>
      <Section title={t('safety.blocks.candidatesTitle')}>
        {candidates.length > 0 ? (
          <ListGroup>
            {candidates.map(candidate => (
              <CandidateRow key={candidate.id} candidate={candidate} />
            ))}
          </ListGroup>
        ) : (
          <Text variant="detail">{t('safety.blocks.noCandidates')}</Text>
        )}
        <Text variant="detail">{t('safety.blocks.deletedAccountNote')}</Text>
      </Section>
    </>
  );
}

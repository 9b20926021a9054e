import type { CircleLink } from '@bavn/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../common/Callout';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';
import { StatusMessage } from '../common/StatusMessage';
import { LinkMenuSheet } from './LinkMenuSheet';
import { LinkRow } from './LinkRow';

export function LinkSections({ links }: { links: CircleLink[] }) {
  const { t } = useTranslation();
  const [menuLinkId, setMenuLinkId] = useState<string | null>(null);
  const menuLink = links.find(({ id }) => id === menuLinkId);
  const ownedLinks = links.filter(({ role }) => role === 'owner');
  const joinedLinks = links.filter(
    ({ role, status }) => role === 'contact' && status === 'accepted',
  );

  const renderRow = (link: CircleLink) => (
    <LinkRow
      key={link.id}
      link={link}
      isReversible={
        !ownedLinks.some(({ member }) => member.id === link.member.id)
      }
      onOpenMenu={() => setMenuLinkId(link.id)}
    />
  );

  if (links.length === 0) {
    return (
      <StatusMessage
        icon="groups"
        title={t('circle.empty.title')}
        message={t('circle.empty.message')}
      />
    );
  }
  return (
    <>
      <Section title={t('circle.sections.owner')}>
        {ownedLinks.length > 0 ? (
          <ListGroup>{ownedLinks.map(renderRow)}</ListGroup>
        ) : (
          <Callout
            tone="neutral"
            icon="info"
            message={t('circle.empty.title')}
          />
        )}
      </Section>
      {joinedLinks.length > 0 && (
        <Section title={t('circle.sections.contact')}>
          <ListGroup>{joinedLinks.map(renderRow)}</ListGroup>
        </Section>
      )}
      {menuLink && (
        <LinkMenuSheet link={menuLink} onClose={() => setMenuLinkId(null)} />
      )}
    </>
  );
}

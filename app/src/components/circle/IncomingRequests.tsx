import type { CircleLink } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useAcceptLinkMutation,
  useGetCircleLinksQuery,
  useRemoveLinkMutation,
} from '../../api/circleApi';
import { formatFailure } from '../../i18n/formatFailure';
import { formatName } from '../../i18n/formatName';
import { space } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';
import { MemberRow } from './MemberRow';

function IncomingRequest({ link }: { link: CircleLink }) {
  const { t } = useTranslation();
  const [acceptLink, acceptance] = useAcceptLinkMutation();
  const [removeLink, removal] = useRemoveLinkMutation();
  const name = formatName(t, link.member.displayName);
  const error = acceptance.error ?? removal.error;
  return (
    <>
      <MemberRow member={link.member} detail={t('circle.request.detail')} />
      <View style={styles.footer}>
        {error && <Callout announced message={formatFailure(t, error)} />}
        <View style={styles.actions}>
          <Button
            variant="tonal"
            size="small"
            label={t('circle.request.accept')}
            accessibilityLabel={`${t('circle.request.accept')}: ${name}`}
            busy={acceptance.isLoading}
            onPress={() => void acceptLink(link.id)}
            style={styles.action}
          />
          <Button
            variant="outlined"
            size="small"
            label={t('circle.request.decline')}
            accessibilityLabel={`${t('circle.request.decline')}: ${name}`}
            busy={removal.isLoading}
            onPress={() => void removeLink(link.id)}
            style={styles.action}
          />
        </View>
      </View>
    </>
  );
}

export function IncomingRequests() {
  const { t } = useTranslation();
  const { data: links = [] } = useGetCircleLinksQuery();
  const requests = links.filter(
    ({ role, status }) => role === 'contact' && status === 'pending',
  );
  return (
    requests.length > 0 && (
      <Section title={t('circle.sections.requests')}>
        <ListGroup>
          {requests.map(link => (
            <IncomingRequest key={link.id} link={link} />
          ))}
        </ListGroup>
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.md, padding: space.lg, paddingTop: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  action: { flexGrow: 1, minWidth: '45%' },
});

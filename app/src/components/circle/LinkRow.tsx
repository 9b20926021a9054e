import type { CircleLink } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestReverseLinkMutation } from '../../api/circleApi';
import { formatCircleFailure } from '../../i18n/formatCircleFailure';
import { formatName } from '../../i18n/formatName';
import { formatDate } from '../../i18n/formatTime';
import { useAppSelector } from '../../store/hooks';
import {
  selectLatestWalkOf,
  selectWalkStatus,
} from '../../store/selectors/walkSelectors';
import { space } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { IconButton } from '../common/IconButton';
import { MemberRow } from './MemberRow';

interface Props {
  link: CircleLink;
  /** Whether the member can still be asked for the reverse link. */
  isReversible: boolean;
  onOpenMenu: () => void;
}

export function LinkRow({ link, isReversible, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestReverseLink, reversal] = useRequestReverseLinkMutation();
  const latestWalk = useAppSelector(state =>
    selectLatestWalkOf(state, link.member.id),
  );
  const openWalk =
    link.role === 'contact' && latestWalk?.state !== 'arrived'
      ? latestWalk
      : undefined;
  const walkStatus = useAppSelector(
    state => openWalk && selectWalkStatus(state, openWalk),
  );
  const name = formatName(t, link.member.displayName);

  function formatDetail(): string {
    if (link.status === 'pending') {
      return t('circle.link.pending');
    }
    return walkStatus
      ? t(`walk.status.${walkStatus}`)
      : t('circle.link.since', {
          date: formatDate(t, link.createdAt, 'dateWithYear'),
        });
  }

  return (
    <>
      <MemberRow
        member={link.member}
        detail={formatDetail()}
        trailing={
          <View style={styles.menu}>
            <IconButton
              icon="more-vert"
              label={t('circle.link.menu', { name })}
              onPress={onOpenMenu}
            />
          </View>
        }
      />
      {(openWalk || isReversible) && (
        <View style={styles.actions}>
          {openWalk && (
            <Button
              variant="tonal"
              size="small"
              icon="directions-walk"
              label={t('circle.link.follow')}
              accessibilityLabel={`${t('circle.link.follow')}: ${name}`}
              onPress={() =>
                navigation.navigate('WalkDetail', { walkId: openWalk.id })
              }
            />
          )}
          {reversal.error && (
            <Callout
              announced
              message={formatCircleFailure(t, reversal.error)}
            />
          )}
          {isReversible && (
            <Button
              variant="outlined"
              size="small"
              label={t('circle.link.reverse')}
              accessibilityLabel={`${t('circle.link.reverse')}: ${name}`}
              busy={reversal.isLoading}
              onPress={() => void requestReverseLink(link.id)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { marginRight: -space.md },
  actions: { gap: space.sm, padding: space.lg, paddingTop: 0 },
});

import type { CircleLink } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRemoveLinkMutation } from '../../api/circleApi';
import { formatCircleFailure } from '../../i18n/formatCircleFailure';
import { formatName } from '../../i18n/formatName';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../layout/ConfirmSheet';

interface Props {
  link: CircleLink;
  onClose: () => void;
}

/** Unmounts when its link leaves the list. */
export function LinkMenuSheet({ link, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [removeLink, { isLoading, error }] = useRemoveLinkMutation();
  const kind = link.status === 'pending' ? 'pending' : link.role;
  return (
    <ConfirmSheet
      title={formatName(t, link.member.displayName)}
      message={t(`circle.remove.${kind}.message`)}
      confirmLabel={t(`circle.remove.${kind}.action`)}
      busy={isLoading}
      errorMessage={error && formatCircleFailure(t, error)}
      onConfirm={() => void removeLink(link.id)}
      onClose={onClose}
    >
      <Button
        variant="link"
        size="small"
        icon="block"
        label={t('safety.blocks.blockInstead')}
        onPress={() =>
          navigation.navigate('BlockMember', { member: link.member })
        }
      />
    </ConfirmSheet>
  );
}

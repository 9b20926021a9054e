import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectWalkPosition } from '../../store/selectors/walkSelectors';
import { Text } from '../common/Text';

interface Props {
  walkId: string;
  status: 'contactLost' | 'overdue' | 'ended';
}

export function FollowerAdvice({ walkId, status }: Props) {
  const { t } = useTranslation();
  const hasPosition = useAppSelector(
    state => selectWalkPosition(state, walkId) !== null,
  );
  const advice = t(
    hasPosition ? 'walk.follow.advice' : 'walk.follow.adviceWithoutPosition',
  );
  return (
    <Text variant="detail">{`${t(`walk.follow.${status}`)} ${advice}`}</Text>
  );
}

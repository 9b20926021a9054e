import type { Coordinates } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { getPathProgress } from '../../services/walk/routeProgress';
import { useAppSelector } from '../../store/hooks';
import { selectLatestFix } from '../../store/slices/ownPositionSlice';
import { ProgressBar } from '../common/ProgressBar';

export function RouteProgress({ path }: { path: Coordinates[] }) {
  const { t } = useTranslation();
  const position = useAppSelector(selectLatestFix);
  return (
    path.length > 0 && (
      <ProgressBar
        label={t('walk.active.progress')}
        fraction={getPathProgress(path, position)}
      />
    )
  );
}

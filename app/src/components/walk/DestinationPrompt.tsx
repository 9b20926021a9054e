import type { Destination } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../hooks/usePorts';
import { useAppSelector } from '../../store/hooks';
import { selectHome } from '../../store/slices/savedPlacesSlice';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

export function DestinationPrompt({
  onSelect,
}: {
  onSelect: (destination: Destination) => void;
}) {
  const { t } = useTranslation();
  const hasMap = usePorts().MapView !== null;
  const home = useAppSelector(selectHome);
  return (
    <>
      <Text role="heading" variant="title">
        {t('walk.setup.promptTitle')}
      </Text>
      <Text variant="detail">
        {t(
          hasMap
            ? 'walk.setup.promptMessage'
            : 'walk.setup.promptMessageWithoutMap',
        )}
      </Text>
      {home && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="home" tone="safe" />}
            title={t('walk.setup.home')}
            detail={home.label ?? t('walk.mapPin')}
            onPress={() => onSelect(home)}
          />
        </ListGroup>
      )}
    </>
  );
}

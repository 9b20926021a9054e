import type {
  Coordinates,
  Destination,
  PlaceKind,
  PlaceSearchHit,
} from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useSearchPlacesQuery } from '../../api/placesApi';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePorts } from '../../hooks/usePorts';
import { formatDistance } from '../../i18n/formatDistance';
import { formatFacts } from '../../i18n/formatList';
import { Callout } from '../common/Callout';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { QueryStatus } from '../common/QueryStatus';
import { StatusMessage } from '../common/StatusMessage';

const DEBOUNCE_MS = 150;

const ICON_BY_KIND: Record<PlaceKind, IconName> = {
  address: 'place',
  street: 'signpost',
  station: 'train',
  landmark: 'flag',
  town: 'location-city',
};

interface Props {
  text: string;
  near: Coordinates;
  /** Whether `near` is the member's position, so that distances from it are meaningful. */
  showsDistances: boolean;
  onSelect: (destination: Destination) => void;
}

export function SearchResults({ text, near, showsDistances, onSelect }: Props) {
  const { t } = useTranslation();
  const hasMap = usePorts().MapView !== null;
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const query = useSearchPlacesQuery({ text: debouncedText, near });
  const hits = query.error ? undefined : query.data;
  useAnnouncement(
    hits ? t('walk.search.resultCount', { count: hits.length }) : null,
  );
  if (!hits) {
    return <QueryStatus query={query} />;
  }
  if (hits.length === 0) {
    return (
      <StatusMessage
        icon="search-off"
        tone="neutral"
        title={t('walk.search.emptyTitle')}
        message={t(
          hasMap
            ? 'walk.search.emptyMessage'
            : 'walk.search.emptyMessageWithoutMap',
        )}
      />
    );
  }

  const unknownHouseNumber = hits[0]?.unknownHouseNumber;
  const formatDetail = (hit: PlaceSearchHit) =>
    formatFacts(
      hit.locality,
      showsDistances && formatDistance(t, hit.distanceM),
    ) || undefined;
  return (
    <>
      {unknownHouseNumber ? (
        <Callout
          announced
          tone="info"
          icon="info"
          message={t(
            hasMap
              ? 'walk.search.unknownNumber'
              : 'walk.search.unknownNumberWithoutMap',
            {
              number: unknownHouseNumber,
            },
          )}
        />
      ) : null}
      <ListGroup>
        {hits.map(hit => (
          <ListRow
            key={`${hit.label} ${hit.lat} ${hit.lng}`}
            leading={<IconTile icon={ICON_BY_KIND[hit.kind]} />}
            title={hit.name}
            detail={formatDetail(hit)}
            onPress={() =>
              onSelect({ lat: hit.lat, lng: hit.lng, label: hit.name })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

import type { Place } from '@bavn/protocol';
import type { TFunction } from 'i18next';
import { formatDistance } from './formatDistance';

/** "Near Nørrebrogade 12", or "2 km from Viborg". `label` adds the locality. */
export function formatNearestPlace(
  t: TFunction,
  place: Place,
  field: 'name' | 'label' = 'name',
): string {
  return place.kind === 'town'
    ? t('map.distanceFromPlace', {
        distance: formatDistance(t, place.distanceM),
        place: place.name,
      })
    : t('map.nearPlace', { place: place[field] });
}

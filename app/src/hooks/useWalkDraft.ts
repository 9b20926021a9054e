import { DEFAULT_GRACE_MIN, type Destination } from '@bavn/protocol';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useGetWalkingRouteQuery } from '../api/placesApi';
import { useAppSelector } from '../store/hooks';
import { selectLatestFix } from '../store/slices/ownPositionSlice';
import { selectHome } from '../store/slices/savedPlacesSlice';
import { useNearestPlace } from './useNearestPlace';
import { useStablePosition } from './useStablePosition';

/** Offered, and labelled as unknown, when there is no route to derive a duration from. */
const DEFAULT_DURATION_MIN = 20;
const ORIGIN_THRESHOLD_M = 25;

/** The inputs of Walk Setup. The destination starts as the saved Home. */
export function useWalkDraft() {
  const [id] = useState(() => generateUuid());
  const origin = useStablePosition(
    useAppSelector(selectLatestFix),
    ORIGIN_THRESHOLD_M,
  );
  const [selection, setSelection] = useState(useAppSelector(selectHome));
  const [customDurationMin, setDurationMin] = useState<number | null>(null);
  const [graceMin, setGraceMin] = useState(DEFAULT_GRACE_MIN);

  const nearestPlace = useNearestPlace(
    selection?.label === null ? selection : null,
  );
  const pinLabel =
    nearestPlace && nearestPlace.kind !== 'town' ? nearestPlace.name : null;
  const routeQuery = useGetWalkingRouteQuery(
    origin && selection
      ? { from: origin, to: { lat: selection.lat, lng: selection.lng } }
      : skipToken,
  );
  const route = routeQuery.currentData;
  const routeDurationMin = route
    ? Math.max(1, Math.ceil(route.durationS / 60))
    : DEFAULT_DURATION_MIN;

  function setDestination(destination: Destination | null): void {
    setSelection(destination);
    setDurationMin(null);
  }

  return {
    id,
    origin,
    destination: selection && {
      ...selection,
      label: selection.label ?? pinLabel,
    },
    route,
    isRouteLoading: !route && routeQuery.isFetching,
    durationMin: customDurationMin ?? routeDurationMin,
    graceMin,
    setDestination,
    setDurationMin,
    setGraceMin,
  };
}

export type WalkDraft = ReturnType<typeof useWalkDraft>;

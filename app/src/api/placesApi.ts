import type {
  Coordinates,
  NearestPlaceResponse,
  PlaceSearchHit,
  PlaceSearchRequest,
  PlaceSearchResponse,
  WalkingRoute,
  WalkingRouteRequest,
} from '@bavn/protocol';
import { bavnApi } from './bavnApi';

const placesApi = bavnApi.injectEndpoints({
  endpoints: build => ({
    searchPlaces: build.query<PlaceSearchHit[], PlaceSearchRequest>({
      query: body => ({ url: '/places/search', method: 'POST', body }),
      transformResponse: ({ places }: PlaceSearchResponse) => places,
    }),
    getNearestPlace: build.query<
      NearestPlaceResponse & { queriedPosition: Coordinates },
      Coordinates
    >({
      query: body => ({ url: '/places/nearest', method: 'POST', body }),
      transformResponse: (
        { place }: NearestPlaceResponse,
        _meta,
        queriedPosition,
      ) => ({ place, queriedPosition }),
    }),
    getWalkingRoute: build.query<WalkingRoute, WalkingRouteRequest>({
      query: body => ({ url: '/routes', method: 'POST', body }),
    }),
  }),
});

export const {
  useSearchPlacesQuery,
  useGetNearestPlaceQuery,
  useGetWalkingRouteQuery,
} = placesApi;

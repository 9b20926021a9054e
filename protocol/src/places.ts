import { z } from 'zod';
import { coordinatesSchema } from './geo';

export const MAX_SEARCH_TEXT_LENGTH = 200;
/** Straight-line limit. A longer walk gets an estimate instead of a route. */
export const MAX_ROUTED_DISTANCE_M = 15_000;

const placeKindSchema = z.enum([
  'address',
  'street',
  'station',
  'landmark',
  'town',
]);
export type PlaceKind = z.infer<typeof placeKindSchema>;

const placeSchema = coordinatesSchema.extend({
  /** Also the precision: only `address` identifies a door. */
  kind: placeKindSchema,
  /** `name` and `locality` on one line. */
  label: z.string(),
  /** For example "Nørrebrogade 12A". */
  name: z.string(),
  /** For example "2200 København N". */
  locality: z.string().nullable(),
  /** Straight-line distance from the position in the request. */
  distanceM: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeSearchRequestSchema = z.object({
  text: z.string().max(MAX_SEARCH_TEXT_LENGTH),
  near: coordinatesSchema,
});
export type PlaceSearchRequest = z.infer<typeof placeSearchRequestSchema>;

const placeSearchHitSchema = placeSchema.extend({
  /** The house number in the search text, if it is unknown and this hit is its street. */
  unknownHouseNumber: z.string().nullable(),
});
export type PlaceSearchHit = z.infer<typeof placeSearchHitSchema>;

export const placeSearchResponseSchema = z.object({
  places: z.array(placeSearchHitSchema),
});
export type PlaceSearchResponse = z.infer<typeof placeSearchResponseSchema>;

export const nearestPlaceResponseSchema = z.object({
  /** `null` if no place is close enough to describe the position. */
  place: placeSchema.nullable(),
});
export type NearestPlaceResponse = z.infer<typeof nearestPlaceResponseSchema>;

export const walkingRouteRequestSchema = z.object({
  from: coordinatesSchema,
  to: coordinatesSchema,
});
export type WalkingRouteRequest = z.infer<typeof walkingRouteRequestSchema>;

export const walkingRouteSchema = z.object({
  distanceM: z.int(),
  durationS: z.int(),
  /** Door to door: the first point is `from` and the last is `to`. */
  path: z.array(coordinatesSchema),
  /** No street route is known: `path` is a straight line and the figures allow for a typical detour. */
  estimated: z.boolean(),
});
export type WalkingRoute = z.infer<typeof walkingRouteSchema>;

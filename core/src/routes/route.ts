import {z} from 'zod';

import {latLonSchema} from '../geo/geometry';

export const MAX_ROUTE_NAME_LENGTH = 80;
export const MAX_ROUTE_POINT_COUNT = 20_000;
export const MAX_POINT_ACCURACY_M = 30;
export const MIN_POINT_SPACING_M = 5;

const routeNameSchema = z.string().trim().min(1).max(MAX_ROUTE_NAME_LENGTH);

export const routePointSchema = latLonSchema.extend({
  alt: z.number().nullable(),
  accuracyM: z.number(),
  t: z.string(),
  /** The way from the previous point was not recorded. */
  isSegmentStart: z.literal(true).optional(),
});

export type RoutePoint = z.infer<typeof routePointSchema>;

/** A route without its points, which are stored apart so that a list does not read them. */
export const routeSchema = z.object({
  id: z.string(),
  name: routeNameSchema,
  status: z.enum(['Recording', 'Paused', 'Finished']),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  distanceM: z.number(),
  durationS: z.number(),
  pointCount: z.number(),
  /** From `buildThumbnailPath`. Empty until the route is finished. */
  thumbnailPath: z.string(),
});

export type Route = z.infer<typeof routeSchema>;

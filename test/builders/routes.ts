import type {LatLon} from '@okolica/core/geo/geometry';
import type {Route, RoutePoint} from '@okolica/core/routes/route';
import {buildThumbnailPath} from '@okolica/core/routes/thumbnail';
import {getTrackDistanceM} from '@okolica/core/routes/track';

import type {KeyValueStore} from '@/platform/KeyValueStore';
import {
  CHUNK_SIZE,
  type PointChunk,
  createRouteStore,
} from '@/services/routes/createRouteStore';

const METERS_PER_LAT_DEGREE = 111_195.08;
const START_MS = Date.parse('2026-05-17T08:05:00Z');
const POINT_INTERVAL_S = 7;
const HOUR_MS = 3_600_000;

export type RouteInput = Partial<Route> & {points?: RoutePoint[]};

/** The point `distanceM` north of 52.1° N, 21° E. */
export function buildPointNorth(distanceM: number): LatLon {
  return {lat: 52.1 + distanceM / METERS_PER_LAT_DEGREE, lon: 21};
}

export function buildRoutePoints(positions: LatLon[]): RoutePoint[] {
  return positions.map((position, index) => ({
    alt: 110,
    accuracyM: 5,
    t: new Date(START_MS + index * POINT_INTERVAL_S * 1000).toISOString(),
    ...position,
  }));
}

/** A straight track with a point every 10 m. */
export function buildStraightTrack(pointCount: number): RoutePoint[] {
  return buildRoutePoints(
    Array.from({length: pointCount}, (_, index) => buildPointNorth(index * 10)),
  );
}

/** Stores one route per input. By default it is finished, and its totals follow from its points. */
export function storeRoutes(
  storage: KeyValueStore,
  inputs: RouteInput[],
): void {
  const store = createRouteStore(storage);

  inputs.forEach(({points = buildStraightTrack(3), ...overrides}, index) => {
    const startMs = START_MS + index * HOUR_MS;
    const durationS = points.length * POINT_INTERVAL_S;
    const route: Route = {
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      name: `Route ${index + 1}`,
      status: 'Finished',
      startedAt: new Date(startMs).toISOString(),
      endedAt: new Date(startMs + durationS * 1000).toISOString(),
      distanceM: getTrackDistanceM(points),
      durationS,
      pointCount: points.length,
      thumbnailPath: buildThumbnailPath(points),
      ...overrides,
    };
    store.saveRecord(route);

    const chunks: PointChunk[] = [];
    for (let offset = 0; offset < points.length; offset += CHUNK_SIZE) {
      chunks.push(points.slice(offset, offset + CHUNK_SIZE));
      store.writeLastChunk(route.id, chunks);
    }
  });
}

/** Stores `routeCount` finished routes of 5 km each. */
export function storeFinishedRoutes(
  storage: KeyValueStore,
  routeCount: number,
): void {
  const points = buildStraightTrack(500);
  storeRoutes(
    storage,
    Array.from({length: routeCount}, () => ({points})),
  );
}

import {z} from 'zod';

import {getBounds, getBoundsCenter} from '../geo/bounds';
import {getDistanceM} from '../geo/distance';
import {
  type LatLon,
  isInsideArea,
  positionSchema,
  toLatLon,
  toPosition,
} from '../geo/geometry';
import {isSelfIntersecting} from './isSelfIntersecting';

export const MEASURE_MODES = ['length', 'area'] as const;

export type MeasureMode = (typeof MEASURE_MODES)[number];

const MIN_VERTEX_COUNTS = {length: 2, area: 3};

export const measuredGeometrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('LineString'),
    coordinates: z.array(positionSchema).min(2),
  }),
  z.object({
    type: z.literal('Polygon'),
    coordinates: z.array(z.array(positionSchema).min(4)).length(1),
  }),
]);

export type MeasuredGeometry = z.infer<typeof measuredGeometrySchema>;

export type Measurement =
  | {status: 'incomplete'; missingVertexCount: number}
  | {status: 'complete' | 'selfIntersecting'; geometry: MeasuredGeometry};

export function buildMeasurement(
  mode: MeasureMode,
  vertices: LatLon[],
): Measurement {
  const missingVertexCount = MIN_VERTEX_COUNTS[mode] - vertices.length;
  if (missingVertexCount > 0) {
    return {status: 'incomplete', missingVertexCount};
  }
  const positions = vertices.map(toPosition);
  if (mode === 'length') {
    return {
      status: 'complete',
      geometry: {type: 'LineString', coordinates: positions},
    };
  }
  const ring = [...positions, ...positions.slice(0, 1)];
  return {
    status: isSelfIntersecting(vertices) ? 'selfIntersecting' : 'complete',
    geometry: {type: 'Polygon', coordinates: [ring]},
  };
}

/** A polygon's outline ends with its first vertex. */
function getOutline(geometry: MeasuredGeometry): LatLon[] {
  const positions =
    geometry.type === 'Polygon'
      ? geometry.coordinates.flat()
      : geometry.coordinates;
  return positions.map(toLatLon);
}

/** The haversine length of a line, or the perimeter of a polygon. */
export function getLengthM(geometry: MeasuredGeometry): number {
  return getOutline(geometry).reduce(
    (sum, vertex, index, outline) =>
      sum + getDistanceM(outline[index - 1] ?? vertex, vertex),
    0,
  );
}

/** A point of `geometry` for its marker: the centre of a polygon that contains it, otherwise the middle vertex. */
export function getMarkerPoint(geometry: MeasuredGeometry): LatLon {
  const center = getBoundsCenter(getBounds(geometry));
  if (geometry.type === 'Polygon' && isInsideArea(center, geometry)) {
    return center;
  }
  const outline = getOutline(geometry);
  return outline[Math.floor((outline.length - 1) / 2)] ?? center;
}

import {getDistanceM} from '../geo/distance';
import type {LatLon} from '../geo/geometry';
import {getMetersPerPixel} from '../geo/mapScale';
import type {MeasureMode} from './measurement';

const VERTEX_HIT_RADIUS_PX = 12;

interface Tap {
  point: LatLon;
  zoom: number;
}

/** Whether the tap hits the last vertex, or the first vertex of an area, whose outline is already closed. */
export function isRepeatedTap(
  mode: MeasureMode,
  vertices: LatLon[],
  {point, zoom}: Tap,
): boolean {
  const hitRadiusM = VERTEX_HIT_RADIUS_PX * getMetersPerPixel(zoom, point.lat);
  const isHit = (vertex: LatLon | undefined) =>
    vertex !== undefined && getDistanceM(vertex, point) <= hitRadiusM;

  return (
    isHit(vertices[vertices.length - 1]) ||
    (mode === 'area' && isHit(vertices[0]))
  );
}

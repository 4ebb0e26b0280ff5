import {fromCs92, toCs92} from '../geo/cs92';
import type {LatLon} from '../geo/geometry';
import {isInPolandBounds} from '../geo/poland';

export const COORDINATE_FORMATS = ['wgs84', 'cs92'] as const;

export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

/** Latitude and longitude in degrees, or X and Y in metres. */
export interface CoordinatePair {
  format: CoordinateFormat;
  north: number;
  east: number;
}

export function convertToPoint({format, north, east}: CoordinatePair): LatLon {
  return format === 'wgs84'
    ? {lat: north, lon: east}
    : fromCs92({northingX: north, eastingY: east});
}

/** Returns `null` for CS92 when `point` is outside Poland. */
export function convertToPair(
  point: LatLon,
  format: CoordinateFormat,
): CoordinatePair | null {
  if (format === 'wgs84') {
    return {format, north: point.lat, east: point.lon};
  }
  if (!isInPolandBounds(point)) {
    return null;
  }
  const {northingX, eastingY} = toCs92(point);
  return {format, north: northingX, east: eastingY};
}

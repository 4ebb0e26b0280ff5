import type {LatLon} from './geometry';

/** Whether `point` lies in Poland's bounding box, the area for which CS92 is defined. */
export function isInPolandBounds({lat, lon}: LatLon): boolean {
  return lat >= 49 && lat <= 56 && lon >= 14 && lon <= 24.2;
}

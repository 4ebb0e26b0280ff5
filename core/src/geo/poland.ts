import type {Bounds} from './bounds';
import type {LatLon} from './geometry';

/** Poland's bounding box, the area for which CS92 is defined. */
export const POLAND_BOUNDS: Bounds = [14, 49, 24.2, 56];

const [WEST, SOUTH, EAST, NORTH] = POLAND_BOUNDS;

export function isInPolandBounds({lat, lon}: LatLon): boolean {
  return lat >= SOUTH && lat <= NORTH && lon >= WEST && lon <= EAST;
}

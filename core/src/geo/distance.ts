import {distance} from '@turf/distance';

import {type LatLon, toPosition} from './geometry';

/** Haversine distance. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  return distance(toPosition(from), toPosition(to), {units: 'meters'});
}

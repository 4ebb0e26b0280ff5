import {bbox} from '@turf/bbox';
import {circle} from '@turf/circle';
import type {GeoJSON} from 'geojson';

import {type LatLon, toPosition} from './geometry';

export type Bounds = [west: number, south: number, east: number, north: number];

export function getBounds(geoJson: GeoJSON): Bounds {
  const [west, south, east, north] = bbox(geoJson, {recompute: true});
  return [west, south, east, north];
}

export function getBoundsCenter([west, south, east, north]: Bounds): LatLon {
  return {lat: (south + north) / 2, lon: (west + east) / 2};
}

/** Grows `bounds` around its centre until each side is at least `minSizeM` long. */
export function expandBounds(bounds: Bounds, minSizeM: number): Bounds {
  const center = toPosition(getBoundsCenter(bounds));
  const minimum = getBounds(
    circle(center, minSizeM / 2, {units: 'meters', steps: 4}),
  );
  return [
    Math.min(bounds[0], minimum[0]),
    Math.min(bounds[1], minimum[1]),
    Math.max(bounds[2], minimum[2]),
    Math.max(bounds[3], minimum[3]),
  ];
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] &&
    second[0] <= first[2] &&
    first[1] <= second[3] &&
    second[1] <= first[3]
  );
}

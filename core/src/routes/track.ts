import {type Bounds, getBounds} from '../geo/bounds';
import {getDistanceM} from '../geo/distance';
import {type LatLon, toPosition} from '../geo/geometry';
import type {RoutePoint} from './route';

export function splitIntoSegments(points: RoutePoint[]): RoutePoint[][] {
  const segments: RoutePoint[][] = [];
  for (const point of points) {
    const segment = segments[segments.length - 1];
    if (segment && !point.isSegmentStart) {
      segment.push(point);
    } else {
      segments.push([point]);
    }
  }
  return segments;
}

/** The distance that `point` adds to its route. */
export function getStepDistanceM(
  previousPoint: RoutePoint | undefined,
  point: RoutePoint,
): number {
  return previousPoint && !point.isSegmentStart
    ? getDistanceM(previousPoint, point)
    : 0;
}

export function getTrackDistanceM(points: RoutePoint[]): number {
  return points.reduce(
    (totalM, point, index) =>
      totalM + getStepDistanceM(points[index - 1], point),
    0,
  );
}

export function getTrackBounds(points: LatLon[]): Bounds {
  return getBounds({type: 'MultiPoint', coordinates: points.map(toPosition)});
}

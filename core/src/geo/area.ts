import {area} from '@turf/area';
import type {Position} from 'geojson';

import {type Cs92Point, toCs92} from './cs92';
import {type AreaGeometry, toLatLon} from './geometry';
import {isInPolandBounds} from './poland';

/** The shoelace formula. `ring` ends with its first point. */
function getPlanarAreaM2(ring: Cs92Point[]): number {
  const doubledAreaM2 = ring.reduce((sum, from, index) => {
    const to = ring[index + 1] ?? from;
    return (
      sum + (to.eastingY - from.eastingY) * (to.northingX + from.northingX)
    );
  }, 0);
  return Math.abs(doubledAreaM2) / 2;
}

function getRingAreaM2(ring: Position[]): number {
  const points = ring.map(toLatLon);
  return points.every(isInPolandBounds)
    ? getPlanarAreaM2(points.map(toCs92))
    : area({type: 'Polygon', coordinates: [ring]});
}

function getPolygonAreaM2([outerRing = [], ...holes]: Position[][]): number {
  return holes.reduce(
    (areaM2, hole) => areaM2 - getRingAreaM2(hole),
    getRingAreaM2(outerRing),
  );
}

/** The area without holes: planar in CS92 within Poland, spherical elsewhere. */
export function getAreaM2(geometry: AreaGeometry): number {
  const polygons =
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.reduce((sum, rings) => sum + getPolygonAreaM2(rings), 0);
}

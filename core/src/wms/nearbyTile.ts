import {pointToTileFraction} from '@mapbox/tilebelt';

import type {LatLon} from '../geo/geometry';
import type {TileCoordinates} from './getMapUrl';

/** One of the four tiles nearest to `point`. Index 0 contains it, and higher indexes repeat the four in turn. */
export function getNearbyTile(
  point: LatLon,
  zoom: number,
  index: number,
): TileCoordinates {
  const [x, y] = pointToTileFraction(point.lon, point.lat, zoom);
  return {
    zoom,
    x: index % 2 === 0 ? Math.floor(x) : getNearestNeighbor(x),
    y: index % 4 < 2 ? Math.floor(y) : getNearestNeighbor(y),
  };
}

function getNearestNeighbor(tileFraction: number): number {
  return Math.floor(tileFraction) + (tileFraction % 1 < 0.5 ? -1 : 1);
}

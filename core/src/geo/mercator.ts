import type {LatLon} from './geometry';

/** The width of the world at MapLibre's zoom 0. */
const WORLD_SIZE_PX = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator on the unit sphere: x grows eastwards and y northwards, both from -π to π. */
interface MercatorPoint {
  x: number;
  y: number;
}

export function projectPoint({lat, lon}: LatLon): MercatorPoint {
  return {
    x: lon * RADIANS_PER_DEGREE,
    y: Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

export function unprojectPoint({x, y}: MercatorPoint): LatLon {
  return {
    lat: Math.atan(Math.sinh(y)) / RADIANS_PER_DEGREE,
    lon: x / RADIANS_PER_DEGREE,
  };
}

export function getUnitsPerPixel(zoom: number): number {
  return (2 * Math.PI) / (WORLD_SIZE_PX * 2 ** zoom);
}

/** The point that a map at `zoom` and `bearing` draws `rightPx` and `upPx` away from `origin`. */
export function offsetPoint(
  origin: LatLon,
  {rightPx, upPx}: {rightPx: number; upPx: number},
  {zoom, bearing}: {zoom: number; bearing: number},
): LatLon {
  const {x, y} = projectPoint(origin);
  const sin = Math.sin(bearing * RADIANS_PER_DEGREE);
  const cos = Math.cos(bearing * RADIANS_PER_DEGREE);
  return unprojectPoint({
    x: x + (rightPx * cos + upPx * sin) * getUnitsPerPixel(zoom),
    y: y + (upPx * cos - rightPx * sin) * getUnitsPerPixel(zoom),
  });
}

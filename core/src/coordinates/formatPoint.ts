import {toCs92} from '../geo/cs92';
import type {LatLon} from '../geo/geometry';

/** Six decimals of a degree are about 0.1 m. */
const DEGREE_DECIMALS = 6;
const LINK_ZOOM = 17;

/** Uses decimal points in every language, so that other map apps accept the text. */
export function formatWgs84({lat, lon}: LatLon): string {
  return `${lat.toFixed(DEGREE_DECIMALS)}, ${lon.toFixed(DEGREE_DECIMALS)}`;
}

/** Names the axes, because GIS software and Polish surveying order them differently. */
export function formatCs92(point: LatLon): string {
  const {northingX, eastingY} = toCs92(point);
  return `X=${northingX.toFixed(2)} Y=${eastingY.toFixed(2)}`;
}

function buildMapLink(point: LatLon): string {
  const lat = point.lat.toFixed(DEGREE_DECIMALS);
  const lon = point.lon.toFixed(DEGREE_DECIMALS);
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=${LINK_ZOOM}/${lat}/${lon}`;
}

export function buildShareText(point: LatLon, name?: string): string {
  return [name, formatWgs84(point), buildMapLink(point)]
    .filter(Boolean)
    .join('\n');
}

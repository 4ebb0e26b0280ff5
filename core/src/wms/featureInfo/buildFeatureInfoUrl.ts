import {pointToTileFraction} from '@mapbox/tilebelt';

import type {LatLon} from '../../geo/geometry';
import {
  TILE_SIZE_PX,
  buildWmsUrl,
  getMapParameters,
  getTileBbox,
} from '../getMapUrl';
import type {QueryableLayer} from '../wmsLayer';

export const MAX_FEATURE_COUNT = 10;

const CENTER_PIXEL = TILE_SIZE_PX / 2;
/** A service queries the middle of the given pixel. */
const CENTER_OFFSET_TILES = (CENTER_PIXEL + 0.5) / TILE_SIZE_PX;

/** Queries the centre of a tile-sized image around `point`, at the scale of `tileZoom`. */
export function buildFeatureInfoUrl(
  layer: QueryableLayer,
  point: LatLon,
  tileZoom: number,
): string {
  const [x, y] = pointToTileFraction(point.lon, point.lat, tileZoom);
  const bbox = getTileBbox({
    zoom: tileZoom,
    x: x - CENTER_OFFSET_TILES,
    y: y - CENTER_OFFSET_TILES,
  });
  const pixel = String(CENTER_PIXEL);

  return buildWmsUrl(layer.url, {
    SERVICE: 'WMS',
    REQUEST: 'GetFeatureInfo',
    ...getMapParameters(layer),
    BBOX: bbox.join(','),
    QUERY_LAYERS: layer.featureInfo.layers ?? layer.layers,
    INFO_FORMAT: layer.featureInfo.format,
    FEATURE_COUNT: String(MAX_FEATURE_COUNT),
    ...(layer.wmsVersion === '1.1.1'
      ? {X: pixel, Y: pixel}
      : {I: pixel, J: pixel}),
  });
}

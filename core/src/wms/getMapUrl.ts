import {DEFAULT_WMS_VERSION, type WmsLayer} from './wmsLayer';

export const TILE_SIZE_PX = 512;

const WORLD_SIZE_M = 2 * Math.PI * 6_378_137;

export interface TileCoordinates {
  zoom: number;
  x: number;
  y: number;
}

/** Percent-encodes `value` but for "," and ":", which WMS reserves as separators. */
function encodeParameterValue(value: string): string {
  return encodeURIComponent(value).replace(/%2C|%3A/g, decodeURIComponent);
}

/** Adds `parameters` to those of `serviceUrl`, replacing any with the same name in either case. */
export function buildWmsUrl(
  serviceUrl: string,
  parameters: Record<string, string>,
): string {
  const url = new URL(serviceUrl);
  const replacedNames = Object.keys(parameters).map(name => name.toUpperCase());
  const keptParameters = [...url.searchParams].filter(
    ([name]) => !replacedNames.includes(name.toUpperCase()),
  );
  const query = [...keptParameters, ...Object.entries(parameters)]
    .map(parameter => parameter.map(encodeParameterValue).join('='))
    .join('&');
  return `${url.origin}${url.pathname}?${query}`;
}

export function isOpaqueLayer(layer: WmsLayer): boolean {
  return layer.format === 'image/jpeg';
}

/** The parameters that GetMap and GetFeatureInfo share, BBOX aside. */
export function getMapParameters(layer: WmsLayer): Record<string, string> {
  const {wmsVersion = DEFAULT_WMS_VERSION, styles = ''} = layer;
  return {
    VERSION: wmsVersion,
    LAYERS: layer.layers,
    STYLES: styles,
    [wmsVersion === '1.3.0' ? 'CRS' : 'SRS']: 'EPSG:3857',
    FORMAT: layer.format,
    TRANSPARENT: isOpaqueLayer(layer) ? 'FALSE' : 'TRUE',
    WIDTH: String(TILE_SIZE_PX),
    HEIGHT: String(TILE_SIZE_PX),
  };
}

/** `bbox` is appended verbatim, since MapLibre does not expand a percent-encoded token. */
function buildGetMapUrl(layer: WmsLayer, bbox: string): string {
  const url = buildWmsUrl(layer.url, {
    SERVICE: 'WMS',
    REQUEST: 'GetMap',
    ...getMapParameters(layer),
    BBOX: '',
  });
  return url + bbox;
}

/** The `tiles` URL of a MapLibre raster source. */
export function buildTileUrlTemplate(layer: WmsLayer): string {
  return buildGetMapUrl(layer, '{bbox-epsg-3857}');
}

export function buildTileUrl(layer: WmsLayer, tile: TileCoordinates): string {
  return buildGetMapUrl(layer, getTileBbox(tile).join(','));
}

/** The extent of a tile in EPSG:3857 metres. */
export function getTileBbox({
  zoom,
  x,
  y,
}: TileCoordinates): [minX: number, minY: number, maxX: number, maxY: number] {
  const tileSizeM = WORLD_SIZE_M / 2 ** zoom;
  const minX = x * tileSizeM - WORLD_SIZE_M / 2;
  const maxY = WORLD_SIZE_M / 2 - y * tileSizeM;
  return [minX, maxY - tileSizeM, minX + tileSizeM, maxY];
}

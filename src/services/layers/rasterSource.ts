import {TILE_SIZE_PX, buildTileUrlTemplate} from '@okolica/core/wms/getMapUrl';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {getNearestTileZoom} from '@okolica/core/wms/zoomRange';

import {MAP_MIN_ZOOM, type RasterOverlay} from '@/platform/MapView';

/** Some services return empty bodies above this zoom. The map enlarges its tiles instead. */
const MAX_TILE_ZOOM = 19;

export type RasterSource = Omit<RasterOverlay, 'opacity' | 'beforeId'>;

export function buildRasterSource(layer: WmsLayer, id: string): RasterSource {
  return {
    id,
    tileUrlTemplate: buildTileUrlTemplate(layer),
    tileSize: TILE_SIZE_PX,
    // After a failed tile MapLibre requests each of its ancestors down to this zoom.
    minTileZoom: getNearestTileZoom(layer, MAP_MIN_ZOOM),
    maxTileZoom: getNearestTileZoom(layer, MAX_TILE_ZOOM),
  };
}

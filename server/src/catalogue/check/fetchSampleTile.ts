import {tileToBBOX} from '@mapbox/tilebelt';
import type {LatLon} from '@okolica/core/geo/geometry';
import {
  TILE_SIZE_PX,
  type TileCoordinates,
  buildTileUrl,
} from '@okolica/core/wms/getMapUrl';
import {getNearbyTile} from '@okolica/core/wms/nearbyTile';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {getNearestTileZoom} from '@okolica/core/wms/zoomRange';

import {fetchImage} from './fetchImage';

/** A tile of this zoom is about 3 km wide in Poland. */
const PREFERRED_ZOOM = 13;

export interface SampleTile {
  zoom: number;
  /** A point at which the service drew something; absent for a blank tile. */
  drawnPoint?: LatLon;
}

function findDrawnPoint(
  alphaChannel: Buffer,
  {x, y, zoom}: TileCoordinates,
): LatLon | undefined {
  // A pixel below the highest opacity may be the antialiased edge outside a feature.
  const maxAlpha = alphaChannel.reduce((max, alpha) => Math.max(max, alpha));
  if (maxAlpha === 0) {
    return undefined;
  }
  const pixelIndex = alphaChannel.indexOf(maxAlpha);
  const column = (pixelIndex % TILE_SIZE_PX) + 0.5;
  const row = Math.floor(pixelIndex / TILE_SIZE_PX) + 0.5;
  const [west, , , north] = tileToBBOX([
    x + column / TILE_SIZE_PX,
    y + row / TILE_SIZE_PX,
    zoom,
  ]);
  return {lat: north, lon: west};
}

/** Requests the tile at `point` exactly as the app does. */
export async function fetchSampleTile(
  entry: WmsLayer,
  point: LatLon,
): Promise<SampleTile> {
  const zoom = getNearestTileZoom(entry, PREFERRED_ZOOM);
  const tile = getNearbyTile(point, zoom, 0);

  const {width, height, alphaChannel} = await fetchImage(
    buildTileUrl(entry, tile),
  );
  if (width !== TILE_SIZE_PX || height !== TILE_SIZE_PX) {
    throw new Error(
      `Expected a ${TILE_SIZE_PX} px tile, received ${width} × ${height} px`,
    );
  }
  return {zoom, drawnPoint: findDrawnPoint(alphaChannel, tile)};
}

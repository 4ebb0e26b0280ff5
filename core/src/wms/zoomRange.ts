import type {WmsLayer} from './wmsLayer';

type ZoomRange = Pick<WmsLayer, 'minZoom' | 'maxZoom'>;

export type ScalePosition = 'belowMinZoom' | 'inRange' | 'aboveMaxZoom';

/** The tile zoom in `range` that is nearest to `mapZoom`. MapLibre rounds the map zoom to choose 512 px tiles. */
export function getNearestTileZoom(range: ZoomRange, mapZoom: number): number {
  const {minZoom = 0, maxZoom = Infinity} = range;
  return Math.min(Math.max(Math.round(mapZoom), minZoom), maxZoom);
}

export function getScalePosition(
  range: ZoomRange,
  mapZoom: number,
): ScalePosition {
  const zoomDifference =
    getNearestTileZoom(range, mapZoom) - Math.round(mapZoom);
  if (zoomDifference === 0) {
    return 'inRange';
  }
  return zoomDifference > 0 ? 'belowMinZoom' : 'aboveMaxZoom';
}

import {getMetersPerPixel} from '../geo/mapScale';

/** WMS defines a scale for a pixel of 0.28 mm. */
export const WMS_PIXEL_SIZE_M = 0.00028;

/** The scale denominator that a service computes for a 512 px EPSG:3857 tile at `zoom`. */
export function getScaleDenominator(zoom: number): number {
  return getMetersPerPixel(zoom, 0) / WMS_PIXEL_SIZE_M;
}

/** The inverse of `getScaleDenominator`; the result is fractional. */
export function getZoomAtScale(scaleDenominator: number): number {
  return Math.log2(getScaleDenominator(0) / scaleDenominator);
}

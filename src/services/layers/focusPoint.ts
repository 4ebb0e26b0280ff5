import {getBounds, getBoundsCenter} from '@okolica/core/geo/bounds';
import {
  type AreaGeometry,
  type LatLon,
  isInsideArea,
} from '@okolica/core/geo/geometry';

/** `mapCenter`, unless it lies outside `boundary`, where a service may have nothing to draw. */
export function getFocusPoint(
  mapCenter: LatLon,
  boundary: AreaGeometry,
): LatLon {
  return isInsideArea(mapCenter, boundary)
    ? mapCenter
    : getBoundsCenter(getBounds(boundary));
}

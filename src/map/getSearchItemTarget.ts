import {expandBounds, getBounds} from '@okolica/core/geo/bounds';
import type {SearchItem} from '@okolica/core/search/searchItem';

import type {CameraTarget} from '@/platform/MapView';

const POINT_ZOOM = 17;
/** Keeps a small plot's neighbours in view. */
const MIN_PLOT_VIEW_M = 70;

export function getSearchItemTarget({
  lat,
  lon,
  polygon,
}: SearchItem): CameraTarget {
  const bounds = polygon && getBounds(polygon);
  // A polygon without coordinates has infinite bounds.
  return bounds?.every(Number.isFinite)
    ? {bounds: expandBounds(bounds, MIN_PLOT_VIEW_M)}
    : {center: {lat, lon}, zoom: POINT_ZOOM};
}

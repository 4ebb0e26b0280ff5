import type {Bounds} from '@okolica/core/geo/bounds';
import {toPosition} from '@okolica/core/geo/geometry';
import {
  getUnitsPerPixel,
  offsetPoint,
  projectPoint,
  unprojectPoint,
} from '@okolica/core/geo/mercator';

import {
  type CameraPadding,
  MAP_MAX_ZOOM,
  MAP_MIN_ZOOM,
  type MapCamera,
} from '../../MapView';

export interface MapSize {
  width: number;
  height: number;
}

export interface ZoomAndBearing {
  zoom: number;
  bearing: number;
}

interface ViewState extends ZoomAndBearing {
  center: [lon: number, lat: number];
}

function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MAP_MIN_ZOOM), MAP_MAX_ZOOM);
}

function fitBounds(
  [west, south, east, north]: Bounds,
  size: MapSize,
  padding: CameraPadding,
) {
  const southWest = projectPoint({lat: south, lon: west});
  const northEast = projectPoint({lat: north, lon: east});
  const width = Math.max(size.width - padding.left - padding.right, 1);
  const height = Math.max(size.height - padding.top - padding.bottom, 1);
  const unitsPerPixel = Math.max(
    (northEast.x - southWest.x) / width,
    (northEast.y - southWest.y) / height,
  );

  return {
    focus: unprojectPoint({
      x: (southWest.x + northEast.x) / 2,
      y: (southWest.y + northEast.y) / 2,
    }),
    zoom: clampZoom(Math.log2(getUnitsPerPixel(0) / unitsPerPixel)),
    bearing: 0,
  };
}

/**
 * The view that shows the camera's target in the middle of the padded area.
 * MapLibre Native's own padding stays on the map after a movement, and each platform has its own code for it.
 * A plain centre and zoom mean the same on both.
 */
export function computeViewState(
  {target, padding}: MapCamera,
  size: MapSize,
  current: ZoomAndBearing = {zoom: MAP_MIN_ZOOM, bearing: 0},
): ViewState {
  const {focus, zoom, bearing} =
    'bounds' in target
      ? fitBounds(target.bounds, size, padding)
      : {
          focus: target.center,
          zoom: clampZoom(target.zoom ?? current.zoom),
          bearing: target.bearing ?? current.bearing,
        };

  // From the focus to the centre of the view, along the screen's axes.
  const offset = {
    rightPx: (padding.right - padding.left) / 2,
    upPx: (padding.top - padding.bottom) / 2,
  };
  const center = toPosition(offsetPoint(focus, offset, {zoom, bearing}));
  return {center, zoom, bearing};
}

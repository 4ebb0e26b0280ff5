import {type LatLon, toPosition} from '@okolica/core/geo/geometry';
import type {MapProps} from '@vis.gl/react-maplibre';
import type {LngLat, Map, RequestParameters} from 'maplibre-gl';

import type {MapCamera, MapViewport, TileError} from '@/platform/MapView';

import {deviceState} from '../platform/deviceState';

interface MapErrorEvent {
  error: {message: string; status?: number};
  sourceId?: string;
  tile?: {tileID: {canonical: {z: number; x: number; y: number}}};
}

export function fromLngLat({lat, lng}: LngLat): LatLon {
  return {lat, lon: lng};
}

export function getViewport(map: Map): MapViewport {
  const bounds = map.getBounds();
  return {
    center: fromLngLat(map.getCenter()),
    zoom: map.getZoom(),
    bearing: map.getBearing(),
    bounds: [
      bounds.getWest(),
      bounds.getSouth(),
      bounds.getEast(),
      bounds.getNorth(),
    ],
  };
}

export function toInitialViewState({
  target,
  padding,
}: MapCamera): MapProps['initialViewState'] {
  return 'bounds' in target
    ? {bounds: target.bounds, fitBoundsOptions: {padding}}
    : {
        latitude: target.center.lat,
        longitude: target.center.lon,
        zoom: target.zoom,
      };
}

export function moveCamera(
  map: Map,
  {target, padding}: MapCamera,
  duration: number,
): void {
  // The map may just have come out from under another screen.
  map.resize();
  if ('bounds' in target) {
    map.fitBounds(target.bounds, {padding, duration, linear: true});
  } else {
    // Unlike `padding`, `offset` does not stay on the map and add to the next `fitBounds`.
    const offset: [number, number] = [
      (padding.left - padding.right) / 2,
      (padding.top - padding.bottom) / 2,
    ];
    map.easeTo({
      center: toPosition(target.center),
      zoom: target.zoom ?? map.getZoom(),
      bearing: target.bearing ?? map.getBearing(),
      offset,
      duration,
    });
  }
}

/** Serves `asset://` from the municipality bundle, and fails every other request while the device is offline. */
export function transformRequest(url: string): RequestParameters {
  if (url.startsWith('asset://')) {
    return {
      url: url.replace(
        'asset://',
        `${window.location.origin}/municipality/assets/`,
      ),
    };
  }
  return {url: deviceState.isOnline.get() ? url : 'data:text/plain,offline'};
}

/** Like MapLibre Native, reports no HTTP 404. An error that concerns no tile is a defect and is logged. */
export function toTileError({
  error,
  sourceId,
  tile,
}: MapErrorEvent): TileError | null {
  if (!sourceId || !tile) {
    console.error(error);
    return null;
  }
  const {z, x, y} = tile.tileID.canonical;
  return error.status === 404 ? null : {overlayId: sourceId, zoom: z, x, y};
}

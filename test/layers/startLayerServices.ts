import type {LatLon} from '@okolica/core/geo/geometry';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';

import type {MapViewport} from '@/platform/MapView';

import type {FakeDevice} from '../fakes/createFakeDevice';
import {startTestServices} from '../startTestServices';

export function buildViewport(
  zoom: number,
  center: LatLon = {lat: 52.1, lon: 21},
): MapViewport {
  return {
    center,
    zoom,
    bearing: 0,
    bounds: [center.lon, center.lat, center.lon, center.lat],
  };
}

/** Starts the services with the map at zoom 14, and lets the catalogue request finish. */
export async function startLayerServices(device: FakeDevice) {
  const {layers, stop} = startTestServices(device);
  layers.setViewport(buildViewport(14));
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...layers,
    device,
    stop,
    getEnabledIds: () => layers.enabledLayers.get().map(({layer}) => layer.id),
    getEnabledLayer: ({id}: WmsLayer) =>
      layers.enabledLayers.get().find(({layer}) => layer.id === id),
  };
}

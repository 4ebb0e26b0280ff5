import type {WmsLayer} from '@okolica/core/wms/wmsLayer';

import type {FakeRequest, FakeResponse} from '../fakes/FakeHttp';
import {type FakeDevice, createFakeDevice} from '../fakes/createFakeDevice';

function createBinaryResponse(body: string): FakeResponse {
  return {
    data: Uint8Array.from(body, character => character.charCodeAt(0)).buffer,
  };
}

export const TILE_RESPONSE = createBinaryResponse('\x89PNG\r\n\x1a\n');
export const XML_EXCEPTION_RESPONSE = createBinaryResponse(
  '<ServiceExceptionReport/>',
);

export function setCatalogueResponse(
  device: FakeDevice,
  response: FakeResponse,
): void {
  device.http.setHandler('/catalogue', () => response);
}

/** Answers the requests for `layer` with `responses` in turn, starting again after the last. */
export function setTileResponses(
  device: FakeDevice,
  layer: WmsLayer,
  ...responses: FakeResponse[]
): void {
  let requestCount = 0;
  device.http.setHandler(
    new URL(layer.url).pathname,
    () => responses[requestCount++ % responses.length] ?? TILE_RESPONSE,
  );
}

export function getProbes(device: FakeDevice): FakeRequest[] {
  return device.http.requests.filter(
    ({url}) => url.searchParams.get('REQUEST') === 'GetMap',
  );
}

/** A device whose server publishes `catalogue`, with every service healthy. `enabledLayers` is topmost first. */
export function createDeviceWithCatalogue(
  catalogue: WmsLayer[],
  enabledLayers: WmsLayer[] = [],
): FakeDevice {
  const device = createFakeDevice();
  setCatalogueResponse(device, {data: catalogue});
  for (const layer of catalogue) {
    setTileResponses(device, layer, TILE_RESPONSE);
  }
  if (enabledLayers.length > 0) {
    const choices = enabledLayers.map(({id}) => ({
      layerId: id,
      isEnabled: true,
      opacity: 1,
    }));
    device.userStorage.set('layerChoices', JSON.stringify(choices));
  }
  return device;
}

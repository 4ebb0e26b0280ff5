import type {FakeResponse} from '../fakes/FakeHttp';
import {createDeviceWithCatalogue, setTileResponses} from './fakeWmsServices';
import {CATALOGUE, ZONING} from './sampleLayers';
import {startLayerServices} from './startLayerServices';

/** A tile of the view that no routine probe requests. */
export const EDGE_TILE = {zoom: 14, x: 9146, y: 5403};

/** Starts the services with the zoning layer enabled and its service giving `responses` in turn. */
export async function startZoning(...responses: FakeResponse[]) {
  const device = createDeviceWithCatalogue(CATALOGUE, [ZONING]);
  setTileResponses(device, ZONING, ...responses);
  const layers = await startLayerServices(device);
  const getSourceId = () => layers.getEnabledLayer(ZONING)?.source?.id;

  return {
    ...layers,
    getSourceId,
    getStatus: () => layers.getEnabledLayer(ZONING)?.status,
    failEdgeTile: (overlayId = getSourceId() ?? '') =>
      layers.reportTileError({overlayId, ...EDGE_TILE}),
    setResponses: (...nextResponses: FakeResponse[]) =>
      setTileResponses(device, ZONING, ...nextResponses),
  };
}

/** After 100 s the status is settled, and the backoff of a failing layer is at its longest. */
export async function startSettledZoning(...responses: FakeResponse[]) {
  const zoning = await startZoning(...responses);
  await jest.advanceTimersByTimeAsync(100_000);
  return zoning;
}

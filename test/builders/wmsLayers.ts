import type {WmsLayer} from '@okolica/core/wms/wmsLayer';

export function buildWmsLayer(overrides: Partial<WmsLayer> = {}): WmsLayer {
  const {id = 'zoning'} = overrides;
  return {
    id,
    title: 'Plan miejscowy',
    url: `https://wms.example/${id}`,
    layers: id,
    format: 'image/png',
    legendUrl: null,
    ...overrides,
  };
}

import {type WmsLayer, wmsLayerSchema} from '@okolica/core/wms/wmsLayer';
import type {AxiosInstance} from 'axios';
import {z} from 'zod';

/** Drops invalid entries and repeated ids. Rejects when the response has entries and none is valid. */
export async function fetchCatalogue(
  apiClient: AxiosInstance,
  signal: AbortSignal,
): Promise<WmsLayer[]> {
  const response = await apiClient.get<unknown>('/catalogue', {signal});
  const entries = z.array(z.unknown()).parse(response.data);

  const layersById = new Map<string, WmsLayer>();
  for (const entry of entries) {
    const layer = wmsLayerSchema.safeParse(entry).data;
    if (layer && !layersById.has(layer.id)) {
      layersById.set(layer.id, layer);
    }
  }
  if (entries.length > 0 && layersById.size === 0) {
    throw new Error(
      `None of the ${entries.length} catalogue entries is valid.`,
    );
  }
  return [...layersById.values()];
}

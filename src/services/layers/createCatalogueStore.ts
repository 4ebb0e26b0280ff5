import {type WmsLayer, wmsLayerSchema} from '@okolica/core/wms/wmsLayer';
import {z} from 'zod';

import {fetchCatalogue} from '@/api/fetchCatalogue';
import {parseStoredValue} from '@/storage/parseStoredValue';
import {
  type Unsubscribe,
  combineUnsubscribes,
  createObservable,
} from '@/utils/observable';

import type {ServiceDependencies} from '../ServiceDependencies';

const CACHE_KEY = 'catalogue';

const catalogueCopySchema = z.object({
  layers: z.array(wmsLayerSchema),
  fetchedAt: z.iso.datetime(),
});

type CatalogueCopy = z.infer<typeof catalogueCopySchema>;

interface CatalogueState {
  /** The last response, from this launch or from the cache. */
  copy: CatalogueCopy | undefined;
  isFetching: boolean;
  /** Whether the last finished request failed. */
  hasFailed: boolean;
}

/** An entry that keeps its identity keeps its overlay mounted. */
function reuseUnchangedLayers(
  layers: WmsLayer[],
  previousLayers: WmsLayer[] = [],
): WmsLayer[] {
  const previousLayersByJson = new Map(
    previousLayers.map(layer => [JSON.stringify(layer), layer]),
  );
  return layers.map(
    layer => previousLayersByJson.get(JSON.stringify(layer)) ?? layer,
  );
}

export function createCatalogueStore({
  platform,
  apiClient,
}: ServiceDependencies) {
  const {cacheStorage, isOnline, isForeground} = platform;
  const {get, set, subscribe} = createObservable<CatalogueState>({
    copy: parseStoredValue(
      cacheStorage.getString(CACHE_KEY),
      catalogueCopySchema,
    ),
    isFetching: false,
    hasFailed: false,
  });
  let abortController = new AbortController();

  function writeCache(copy: CatalogueCopy): void {
    try {
      cacheStorage.set(CACHE_KEY, JSON.stringify(copy));
    } catch {
      // The catalogue works from memory, and the next revalidation writes it again.
    }
  }

  /** Replaces a request in flight. */
  async function revalidateCatalogue(): Promise<void> {
    abortController.abort();
    abortController = new AbortController();
    const {signal} = abortController;
    set({...get(), isFetching: true});

    const layers = await fetchCatalogue(apiClient, signal).catch(() => null);
    if (signal.aborted) {
      return;
    }
    if (!layers) {
      set({...get(), isFetching: false, hasFailed: true});
      return;
    }
    const copy = {
      layers: reuseUnchangedLayers(layers, get().copy?.layers),
      fetchedAt: new Date().toISOString(),
    };
    writeCache(copy);
    set({copy, isFetching: false, hasFailed: false});
  }

  function clearCache(): void {
    cacheStorage.remove(CACHE_KEY);
    set({copy: undefined, isFetching: false, hasFailed: false});
    void revalidateCatalogue();
  }

  function revalidateIfActive(): void {
    if (isOnline.get() && isForeground.get()) {
      void revalidateCatalogue();
    }
  }

  function startRevalidation(): Unsubscribe {
    void revalidateCatalogue();
    return combineUnsubscribes([
      isOnline.subscribe(revalidateIfActive),
      isForeground.subscribe(revalidateIfActive),
      () => abortController.abort(),
    ]);
  }

  return {
    get,
    subscribe,
    revalidate: revalidateCatalogue,
    clearCache,
    start: startRevalidation,
  };
}

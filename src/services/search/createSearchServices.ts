import type {SearchItem} from '@okolica/core/search/searchItem';

import {type SearchQuery, fetchSearchResults} from '@/api/fetchSearchResults';
import type {Observable} from '@/utils/observable';

import type {ServiceDependencies} from '../ServiceDependencies';
import {type IndexManifest, createIndexStore} from './createIndexStore';
import {type IndexUpdate, createIndexUpdater} from './createIndexUpdater';

/** How long the server may take when the offline copy can answer instead. */
const FALLBACK_TIMEOUT_MS = 1500;

interface SearchResults {
  items: SearchItem[];
  isFromCache: boolean;
}

export function createSearchServices(
  dependencies: Pick<ServiceDependencies, 'apiClient' | 'platform'>,
) {
  const {apiClient, platform} = dependencies;
  const store = createIndexStore(platform);
  const updater = createIndexUpdater(dependencies, store);
  const indexManifest: Observable<IndexManifest | null> = store.manifest;
  const indexUpdate: Observable<IndexUpdate> = updater.update;

  function clearCache(): void {
    updater.cancelUpdate();
    store.deleteIndex();
  }

  function replaceCorruptIndex(): void {
    clearCache();
    updater.resumeUpdates();
  }

  function findCachedItems(query: SearchQuery): SearchResults {
    const copy = indexManifest.get();
    if (!copy) {
      throw new Error(
        'The server is unreachable and no search index is stored.',
      );
    }
    try {
      return {items: store.findItems(copy, query), isFromCache: true};
    } catch (error) {
      replaceCorruptIndex();
      throw error;
    }
  }

  /** Asks the server, and then the offline copy. Rejects when neither can answer. */
  async function findItems(
    query: SearchQuery,
    signal?: AbortSignal,
  ): Promise<SearchResults> {
    const copy = indexManifest.get();
    if (copy && !store.hasBlocks(copy)) {
      replaceCorruptIndex();
    }
    if (!platform.isOnline.get()) {
      return findCachedItems(query);
    }
    try {
      const timeout = indexManifest.get() ? FALLBACK_TIMEOUT_MS : undefined;
      const items = await fetchSearchResults(apiClient, query, {
        signal,
        timeout,
      });
      return {items, isFromCache: false};
    } catch (error) {
      if (signal?.aborted) {
        throw error;
      }
      return findCachedItems(query);
    }
  }

  async function findPlot(plotId: string): Promise<SearchItem> {
    const {items} = await findItems({text: plotId, kind: 'plot'});
    const plot = items.find(item => item.id === plotId);
    if (!plot) {
      throw new Error(`Plot ${plotId} is not in the search index.`);
    }
    return plot;
  }

  return {
    indexManifest,
    indexUpdate,
    start: updater.start,
    /** Downloads a changed index now, also on a metered connection. */
    updateIndex: updater.requestUpdate,
    clearCache,
    findItems,
    findPlot,
  };
}

import {buildGroups} from '@okolica/core/search/searchGroup';
import {
  type SearchIndex,
  createSearchIndex,
} from '@okolica/core/search/searchIndex';
import {sortSearchItems} from '@okolica/core/search/sortSearchItems';
import type {FastifyBaseLogger} from 'fastify';

import type {Database} from '../database/database';
import {readPublication, readPublicationVersion} from './searchItemRepository';

export interface IndexedPublication {
  version: string;
  index: SearchIndex;
  /** The JSON text of each item, by item index. */
  itemTexts: string[];
  sizeBytes: number;
}

async function loadPublication(
  database: Database,
): Promise<IndexedPublication> {
  const {version, items} = await readPublication(database);
  const sortedItems = sortSearchItems(items);
  const itemTexts = sortedItems.map(item => JSON.stringify(item));
  return {
    version,
    index: createSearchIndex(buildGroups(sortedItems)),
    itemTexts,
    sizeBytes: itemTexts.reduce(
      (sum, text) => sum + Buffer.byteLength(text),
      0,
    ),
  };
}

/** Holds the published items in memory and reloads them when their version changes. */
export function createPublicationCache(
  database: Database,
  log: FastifyBaseLogger,
) {
  let publication: IndexedPublication | undefined;
  let pendingRefresh: Promise<IndexedPublication> | undefined;

  async function refreshPublication(): Promise<IndexedPublication> {
    try {
      if (publication?.version !== (await readPublicationVersion(database))) {
        publication = await loadPublication(database);
      }
      return publication;
    } catch (error) {
      if (!publication) {
        throw error;
      }
      log.warn('database unavailable; serving the publication in memory');
      return publication;
    }
  }

  /** Concurrent requests share one version check and one reload. */
  function getPublication(): Promise<IndexedPublication> {
    pendingRefresh ??= refreshPublication().finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  }

  return {getPublication};
}

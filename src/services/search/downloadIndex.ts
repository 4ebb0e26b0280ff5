import {
  type SearchItem,
  searchItemSchema,
} from '@okolica/core/search/searchItem';
import type {AxiosInstance} from 'axios';

import {type IndexPage, fetchIndexPage} from '@/api/fetchIndexPage';

import type {IndexStore} from './createIndexStore';
import {runInSlices} from './runInSlices';

/** Ends a chain of pages that never does. */
const MAX_PAGE_COUNT = 5000;

interface DownloadOptions {
  apiClient: AxiosInstance;
  /** Read before each page, since the phone can leave Wi-Fi half-way. */
  getMaxBytes: () => number;
  signal: AbortSignal;
  /** From 0 to 1; it stays 0 when the server does not state a total. */
  onProgress: (progress: number) => void;
}

/** Passes on the items of each page, and throws unless the pages make up one whole index. */
async function readPages(
  firstPage: IndexPage,
  storeItem: (item: SearchItem) => void,
  {apiClient, getMaxBytes, signal, onProgress}: DownloadOptions,
): Promise<void> {
  const {etag, totalCount} = firstPage;
  let page: IndexPage | null = firstPage;
  let itemCount = 0;

  for (let pageNumber = 1; ; pageNumber++) {
    if (!page || page.etag !== etag || pageNumber > MAX_PAGE_COUNT) {
      throw new Error(`Page ${pageNumber} is not part of index ${etag}.`);
    }
    await runInSlices(
      page.items,
      value => storeItem(searchItemSchema.parse(value)),
      signal,
    );
    itemCount += page.items.length;
    onProgress(totalCount ? itemCount / totalCount : 0);
    if (page.nextQuery === undefined) {
      break;
    }
    page = await fetchIndexPage(apiClient, {
      query: page.nextQuery,
      maxBytes: getMaxBytes(),
      signal,
    });
  }

  if (totalCount !== undefined && itemCount !== totalCount) {
    throw new Error(`Received ${itemCount} of ${totalCount} search items.`);
  }
}

/** Replaces the stored copy if the index has changed. On any error the stored copy stays as it was. */
export async function downloadIndex(
  store: IndexStore,
  options: DownloadOptions,
): Promise<void> {
  const {apiClient, getMaxBytes, signal} = options;
  const firstPage = await fetchIndexPage(apiClient, {
    query: 'page=1',
    knownEtag: store.manifest.get()?.etag,
    maxBytes: getMaxBytes(),
    signal,
  });
  if (!firstPage) {
    return;
  }

  try {
    const {addItem, commitIndex} = store.createIndexWriter();
    await readPages(firstPage, addItem, options);
    await commitIndex(firstPage.etag, signal);
  } finally {
    await store.removeUnusedBlocks(signal);
  }
}

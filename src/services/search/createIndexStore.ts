import {findItemIndexes} from '@okolica/core/search/findItemIndexes';
import {
  createGroupBuilder,
  searchGroupSchema,
} from '@okolica/core/search/searchGroup';
import {
  type SearchIndex,
  createSearchIndex,
} from '@okolica/core/search/searchIndex';
import {
  type SearchItem,
  searchItemSchema,
} from '@okolica/core/search/searchItem';
import {z} from 'zod';

import type {SearchQuery} from '@/api/fetchSearchResults';
import type {Platform} from '@/platform/Platform';
import {parseStoredValue} from '@/storage/parseStoredValue';
import {createObservable} from '@/utils/observable';

import {createListWriter, hasList, readListValues} from './blockList';
import {runInSlices} from './runInSlices';

const MANIFEST_KEY = 'searchIndex';

/** Raise it when the groups or the blocks change, so that stored copies are downloaded again. */
const FORMAT_VERSION = 1;

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** The prefix of the copy's keys. */
  generation: z.number(),
  etag: z.string().optional(),
  downloadedAt: z.string(),
  groupCount: z.number(),
  sizeBytes: z.number(),
});

export type IndexManifest = z.infer<typeof manifestSchema>;

/** The offline copy of the index. Writing its manifest is the one step that replaces a copy. */
export function createIndexStore({cacheStorage, searchIndexStorage}: Platform) {
  const manifest = createObservable(
    parseStoredValue(cacheStorage.getString(MANIFEST_KEY), manifestSchema) ??
      null,
  );
  /** Loaded by the first offline query. */
  let index: SearchIndex | undefined;

  function loadIndex({generation, groupCount}: IndexManifest): SearchIndex {
    const groups = readListValues(
      searchIndexStorage,
      `${generation}/groups`,
      Array.from({length: groupCount}, (_, groupIndex) => groupIndex),
    );
    return createSearchIndex(z.array(searchGroupSchema).parse(groups));
  }

  /** Throws when the copy is corrupt. */
  function findItems(
    copy: IndexManifest,
    {text, kind}: SearchQuery,
  ): SearchItem[] {
    index ??= loadIndex(copy);
    const items = readListValues(
      searchIndexStorage,
      `${copy.generation}/items`,
      findItemIndexes(index, text, kind),
    );
    return z.array(searchItemSchema).parse(items);
  }

  /** The system can delete the file of the blocks and leave the manifest. */
  function hasBlocks({generation}: IndexManifest): boolean {
    return hasList(searchIndexStorage, `${generation}/groups`);
  }

  /** Writes a new copy beside the current one, which answers queries until `commitIndex`. */
  function createIndexWriter() {
    const generation = (manifest.get()?.generation ?? 0) + 1;
    const itemList = createListWriter(
      searchIndexStorage,
      `${generation}/items`,
    );
    const groupList = createListWriter(
      searchIndexStorage,
      `${generation}/groups`,
    );
    const groupBuilder = createGroupBuilder();

    function addItem(item: SearchItem): void {
      itemList.appendValue(item);
      groupBuilder.addItem(item);
    }

    async function commitIndex(etag: string | undefined, signal: AbortSignal) {
      await runInSlices(groupBuilder.groups, groupList.appendValue, signal);
      const copy: IndexManifest = {
        formatVersion: FORMAT_VERSION,
        generation,
        etag,
        downloadedAt: new Date().toISOString(),
        groupCount: groupBuilder.groups.length,
        sizeBytes: itemList.closeList() + groupList.closeList(),
      };
      cacheStorage.set(MANIFEST_KEY, JSON.stringify(copy));
      index = undefined;
      manifest.set(copy);
    }

    return {addItem, commitIndex};
  }

  function deleteIndex(): void {
    cacheStorage.remove(MANIFEST_KEY);
    searchIndexStorage.clearAll();
    index = undefined;
    manifest.set(null);
  }

  /** Frees the blocks of replaced copies and of downloads that did not finish. */
  async function removeUnusedBlocks(signal: AbortSignal): Promise<void> {
    const prefix = `${manifest.get()?.generation}/`;
    const unusedKeys = searchIndexStorage
      .getAllKeys()
      .filter(key => !key.startsWith(prefix));
    await runInSlices(unusedKeys, searchIndexStorage.remove, signal);
    searchIndexStorage.compact();
  }

  return {
    manifest,
    findItems,
    hasBlocks,
    createIndexWriter,
    deleteIndex,
    removeUnusedBlocks,
  };
}

export type IndexStore = ReturnType<typeof createIndexStore>;

import {
  type Route,
  type RoutePoint,
  routePointSchema,
  routeSchema,
} from '@okolica/core/routes/route';
import {z} from 'zod';

import type {KeyValueStore} from '@/platform/KeyValueStore';
import {type RecordStore, createRecordStore} from '@/storage/createRecordStore';
import {parseStoredValue} from '@/storage/parseStoredValue';

/** MMKV rewrites a whole value on each write, so a new point rewrites only its own chunk. */
export const CHUNK_SIZE = 200;

const chunkSchema = z.array(routePointSchema);

/** Up to `CHUNK_SIZE` consecutive points. Empty when the stored chunk is unreadable. */
export type PointChunk = RoutePoint[];

export interface RouteStore extends RecordStore<Route> {
  readChunks: (routeId: string) => PointChunk[];
  /** Throws when the write fails. */
  writeLastChunk: (routeId: string, chunks: PointChunk[]) => void;
}

function getChunkKeyPrefix(routeId: string): string {
  return `routePoints/${routeId}/`;
}

export function createRouteStore(storage: KeyValueStore): RouteStore {
  const recordStore = createRecordStore({
    storage,
    keyPrefix: 'route/',
    schema: routeSchema,
  });

  function readChunks(routeId: string): PointChunk[] {
    const keyPrefix = getChunkKeyPrefix(routeId);
    const chunks: PointChunk[] = [];
    let text = storage.getString(`${keyPrefix}0`);
    while (text !== undefined) {
      const chunk = parseStoredValue(text, chunkSchema) ?? [];
      const isAfterUnreadableChunk = chunks[chunks.length - 1]?.length === 0;
      if (chunk[0] && isAfterUnreadableChunk) {
        chunk[0].isSegmentStart = true;
      }
      chunks.push(chunk);
      text = storage.getString(`${keyPrefix}${chunks.length}`);
    }
    return chunks;
  }

  return {
    ...recordStore,
    readChunks,
    writeLastChunk(routeId, chunks) {
      const chunkIndex = chunks.length - 1;
      storage.set(
        `${getChunkKeyPrefix(routeId)}${chunkIndex}`,
        JSON.stringify(chunks[chunkIndex]),
      );
    },
    removeRecord(routeId) {
      // The points go first, so that an interrupted removal leaves no location history without its route.
      const keyPrefix = getChunkKeyPrefix(routeId);
      storage
        .getAllKeys()
        .filter(key => key.startsWith(keyPrefix))
        .forEach(key => storage.remove(key));
      recordStore.removeRecord(routeId);
    },
  };
}

import * as indexedDb from 'idb-keyval';

import type {KeyValueStore} from '@/platform/KeyValueStore';
import {FakeKeyValueStore} from '@test/fakes/FakeKeyValueStore';

import {deviceState} from './deviceState';

const USER_KEY_PREFIX = 'user/';

interface Persistence {
  initialEntries: [key: string, value: string][];
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
}

function createPersistentStore(persistence: Persistence): KeyValueStore {
  const memory = new FakeKeyValueStore(
    Object.fromEntries(persistence.initialEntries),
  );

  function removeKey(key: string): void {
    memory.remove(key);
    persistence.remove(key);
  }

  return {
    ...memory,
    set(key, value) {
      memory.isFull = deviceState.isStorageFull.get();
      memory.set(key, value);
      persistence.set(key, value);
    },
    remove: removeKey,
    clearAll: () => memory.getAllKeys().forEach(removeKey),
  };
}

/** localStorage writes synchronously, as MMKV does, so user data survives a kill. */
export function createUserStorage(): KeyValueStore {
  return createPersistentStore({
    initialEntries: Object.entries<string>(localStorage)
      .filter(([key]) => key.startsWith(USER_KEY_PREFIX))
      .map(([key, value]) => [key.slice(USER_KEY_PREFIX.length), value]),
    set: (key, value) => localStorage.setItem(USER_KEY_PREFIX + key, value),
    remove: key => localStorage.removeItem(USER_KEY_PREFIX + key),
  });
}

/** A city's search index exceeds the quota of localStorage, so caches are in IndexedDB. */
export async function createCacheStorage(): Promise<KeyValueStore> {
  return createPersistentStore({
    initialEntries: await indexedDb.entries<string, string>(),
    set: (key, value) => void indexedDb.set(key, value),
    remove: key => void indexedDb.del(key),
  });
}

export async function eraseStorage(): Promise<void> {
  localStorage.clear();
  await indexedDb.clear();
}

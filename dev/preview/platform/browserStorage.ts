import * as indexedDb from 'idb-keyval';

import type {KeyValueStore} from '@/platform/KeyValueStore';
import {FakeKeyValueStore} from '@test/fakes/FakeKeyValueStore';

import {deviceState} from './deviceState';

interface Persistence {
  entries: [key: string, value: string][];
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
}

function createPersistentStore(
  keyPrefix: string,
  persistence: Persistence,
): KeyValueStore {
  const memory = new FakeKeyValueStore();
  for (const [key, value] of persistence.entries) {
    if (key.startsWith(keyPrefix)) {
      memory.set(key.slice(keyPrefix.length), value);
    }
  }

  function removeKey(key: string): void {
    memory.remove(key);
    persistence.remove(keyPrefix + key);
  }

  return {
    ...memory,
    set(key, value) {
      memory.isFull = deviceState.isStorageFull.get();
      memory.set(key, value);
      persistence.set(keyPrefix + key, value);
    },
    remove: removeKey,
    clearAll: () => memory.getAllKeys().forEach(removeKey),
  };
}

/** localStorage writes synchronously, as MMKV does, so user data survives a kill. */
export function createUserStorage(): KeyValueStore {
  return createPersistentStore('user/', {
    entries: Object.entries<string>(localStorage),
    set: (key, value) => localStorage.setItem(key, value),
    remove: key => localStorage.removeItem(key),
  });
}

/** A city's search index exceeds the quota of localStorage, so caches are in IndexedDB. */
export async function createCacheStorage(
  keyPrefix: string,
): Promise<KeyValueStore> {
  return createPersistentStore(keyPrefix, {
    entries: await indexedDb.entries<string, string>(),
    set: (key, value) => void indexedDb.set(key, value),
    remove: key => void indexedDb.del(key),
  });
}

export async function eraseStorage(): Promise<void> {
  localStorage.clear();
  await indexedDb.clear();
}

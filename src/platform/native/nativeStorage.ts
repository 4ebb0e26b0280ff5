import {CachesDirectoryPath} from 'react-native-fs';
import {type MMKV, createMMKV} from 'react-native-mmkv';

import type {KeyValueStore} from '../KeyValueStore';

function toKeyValueStore(mmkv: MMKV): KeyValueStore {
  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
    clearAll: () => mmkv.clearAll(),
    getSizeBytes: () => mmkv.byteSize,
    compact: () => mmkv.trim(),
  };
}

/** In MMKV's default directory, which iOS backs up and Android's backup rules name. */
export function createUserStorage(): KeyValueStore {
  // By default MMKV discards the whole file after a checksum error.
  return toKeyValueStore(
    createMMKV({id: 'user', recoveryStrategy: 'recover-on-error'}),
  );
}

/** In the cache directory, which neither system backs up. */
export function createCacheStorage(): KeyValueStore {
  return toKeyValueStore(
    createMMKV({id: 'cache', path: `${CachesDirectoryPath}/mmkv`}),
  );
}

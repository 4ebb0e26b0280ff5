import {CachesDirectoryPath} from 'react-native-fs';
import {type Configuration, type MMKV, createMMKV} from 'react-native-mmkv';

import type {KeyValueStore} from '../KeyValueStore';

/** Opens the file on first use, because MMKV then reads all of it to verify the checksum. */
function createMmkvStore(configuration: Configuration): KeyValueStore {
  let instance: MMKV | undefined;

  function getInstance(): MMKV {
    instance ??= createMMKV(configuration);
    return instance;
  }

  return {
    getString: key => getInstance().getString(key),
    set: (key, value) => getInstance().set(key, value),
    remove: key => getInstance().remove(key),
    getAllKeys: () => getInstance().getAllKeys(),
    clearAll: () => getInstance().clearAll(),
    getSizeBytes: () => getInstance().byteSize,
    compact: () => getInstance().trim(),
  };
}

/** In MMKV's default directory, which iOS backs up and Android's backup rules name. */
export function createUserStorage(): KeyValueStore {
  // By default MMKV discards the whole file after a checksum error.
  return createMmkvStore({id: 'user', recoveryStrategy: 'recover-on-error'});
}

/** In the cache directory, which neither system backs up. */
export function createCacheStorage(id: string): KeyValueStore {
  return createMmkvStore({id, path: `${CachesDirectoryPath}/mmkv`});
}

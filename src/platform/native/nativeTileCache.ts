import {OfflineManager} from '@maplibre/maplibre-react-native';
import {Platform} from 'react-native';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  stat,
} from 'react-native-fs';

import type {TileCache} from '../TileCache';

/** MLNOfflineStorageDatabasePath of Info.plist on iOS, MapLibre's default on Android. */
const DATABASE_PATH = `${Platform.OS === 'ios' ? CachesDirectoryPath : DocumentDirectoryPath}/mbgl-offline.db`;

export const nativeTileCache: TileCache = {
  async getSizeBytes() {
    return (await exists(DATABASE_PATH)) ? (await stat(DATABASE_PATH)).size : 0;
  },
  clear: () => OfflineManager.clearAmbientCache(),
};

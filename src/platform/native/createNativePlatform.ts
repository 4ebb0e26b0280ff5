import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import {Linking} from 'react-native';
import Config from 'react-native-config';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {Platform} from '../Platform';
import {interceptBackButton} from './interceptBackButton';
import {NativeMapView} from './map/NativeMapView';
import {nativeBackgroundTask} from './nativeBackgroundTask';
import {nativeGeolocation} from './nativeGeolocation';
import {nativePhotos} from './nativePhotos';
import {nativeShareSheet} from './nativeShareSheet';
import {createCacheStorage, createUserStorage} from './nativeStorage';
import {nativeTileCache} from './nativeTileCache';
import {observeForeground} from './observeForeground';
import {observeNetwork} from './observeNetwork';

export function createNativePlatform({
  appVersion,
  municipality,
}: Pick<Platform, 'appVersion' | 'municipality'>): Platform {
  if (!Config.API_URL) {
    throw new Error(
      'The app was built without API_URL. Set it in .env, or build with "npm run android" or "npm run ios".',
    );
  }

  return {
    apiUrl: Config.API_URL,
    appVersion,
    municipality,
    deviceLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
    userStorage: createUserStorage(),
    cacheStorage: createCacheStorage('cache'),
    searchIndexStorage: createCacheStorage('search-index'),
    httpAdapter: axios.getAdapter('xhr'),
    ...observeNetwork(),
    isForeground: observeForeground(),
    MapView: NativeMapView,
    SafeAreaProvider,
    backgroundTask: nativeBackgroundTask,
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: text => Clipboard.setString(text),
    },
    geolocation: nativeGeolocation,
    photos: nativePhotos,
    shareSheet: nativeShareSheet,
    tileCache: nativeTileCache,
    interceptBackButton,
    openAppSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
  };
}

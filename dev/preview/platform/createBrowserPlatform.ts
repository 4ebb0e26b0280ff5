import type {Municipality} from '@okolica/core/municipality';
import axios, {type AxiosAdapter, AxiosError} from 'axios';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {Platform} from '@/platform/Platform';
import type {SharedFile} from '@/platform/ShareSheet';

import {version} from '../../../package.json';
import type {PreviewConfig} from '../PreviewConfig';
import {BrowserMapView} from '../map/BrowserMapView';
import {PhoneSafeAreaProvider} from './PhoneSafeAreaProvider';
import {browserBackgroundTask} from './browserBackgroundTask';
import {browserGeolocation} from './browserGeolocation';
import {browserPhotos} from './browserPhotos';
import {createCacheStorage, createUserStorage} from './browserStorage';
import {deviceState} from './deviceState';

const httpAdapter: AxiosAdapter = config =>
  deviceState.isOnline.get()
    ? axios.getAdapter('xhr')(config)
    : Promise.reject(
        new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
      );

function downloadFile({fileName, mimeType, content}: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  link.download = fileName;
  link.click();
}

/** The Escape key stands in for the Android back button. An open modal handles the key itself. */
function interceptEscapeKey(onPress: () => void) {
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === 'Escape' && !document.querySelector('[aria-modal]')) {
      onPress();
    }
  }
  window.addEventListener('keydown', handleKeyDown);
  return () => window.removeEventListener('keydown', handleKeyDown);
}

export async function createBrowserPlatform({
  apiUrl,
}: PreviewConfig): Promise<Platform> {
  const {data: municipality} = await axios.get<Municipality>(
    '/municipality/municipality.json',
  );
  const hasSystemBars = new URLSearchParams(window.location.search).has(
    'systemBars',
  );

  return {
    apiUrl,
    appVersion: version,
    municipality,
    deviceLocale: navigator.language,
    userStorage: createUserStorage(),
    cacheStorage: await createCacheStorage('cache/'),
    searchIndexStorage: await createCacheStorage('search-index/'),
    httpAdapter,
    isOnline: deviceState.isOnline,
    isConnectionMetered: deviceState.isConnectionMetered,
    isForeground: deviceState.isForeground,
    MapView: BrowserMapView,
    SafeAreaProvider: hasSystemBars ? PhoneSafeAreaProvider : SafeAreaProvider,
    backgroundTask: browserBackgroundTask,
    geolocation: browserGeolocation,
    photos: browserPhotos,
    clipboard: {
      getText: async () => deviceState.clipboardText.get(),
      setText: deviceState.clipboardText.set,
    },
    shareSheet: {
      shareText: async text => deviceState.sharedText.set(text),
      shareFile: async file => downloadFile(file),
    },
    // maplibre-gl has no tile store of its own.
    tileCache: {getSizeBytes: async () => 0, clear: async () => {}},
    interceptBackButton: interceptEscapeKey,
    openAppSettings: async () => deviceState.openedUrl.set('app-settings:'),
    openUrl: async url => deviceState.openedUrl.set(url),
  };
}

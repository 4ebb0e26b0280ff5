import type {Municipality} from '@okolica/core/municipality';

import type {Platform} from '@/platform/Platform';
import type {SharedFile} from '@/platform/ShareSheet';
import {createObservable} from '@/utils/observable';

import {FakeBackgroundTask} from './FakeBackgroundTask';
import {FakeGeolocation} from './FakeGeolocation';
import {FakeHttp} from './FakeHttp';
import {FakeKeyValueStore} from './FakeKeyValueStore';
import {FakePhotos} from './FakePhotos';

/** A rectangle around 52.1° N, 21° E. */
const MUNICIPALITY: Municipality = {
  name: 'Borowin',
  attribution: '© OpenMapTiles',
  contactEmail: 'kontakt@borowin.example',
  privacyPolicyUrl: 'https://borowin.example/prywatnosc',
  boundary: {
    type: 'Polygon',
    coordinates: [
      [
        [20.96, 52.06],
        [21.04, 52.06],
        [21.04, 52.14],
        [20.96, 52.14],
        [20.96, 52.06],
      ],
    ],
  },
};

/** A platform that renders nothing and imports no React Native: enough for services and benchmarks. */
export function createFakeDevice() {
  const isOnline = createObservable(true);
  const http = new FakeHttp(isOnline);
  const backButtonHandlers = new Set<() => void>();
  /** What the app handed to the system. */
  const system = {
    clipboardText: '',
    openedUrls: [] as string[],
    sharedFiles: [] as SharedFile[],
    sharedTexts: [] as string[],
    tileCacheBytes: 0,
  };

  const platform = {
    apiUrl: 'https://api.borowin.example',
    appVersion: '1.0.0',
    municipality: MUNICIPALITY,
    deviceLocale: 'en-GB',
    userStorage: new FakeKeyValueStore(),
    cacheStorage: new FakeKeyValueStore(),
    searchIndexStorage: new FakeKeyValueStore(),
    httpAdapter: http.adapter,
    isOnline,
    isConnectionMetered: createObservable(false),
    isForeground: createObservable(true),
    MapView: () => null,
    SafeAreaProvider: () => null,
    backgroundTask: new FakeBackgroundTask(),
    geolocation: new FakeGeolocation(),
    photos: new FakePhotos(),
    clipboard: {
      getText: async () => system.clipboardText,
      setText(text) {
        system.clipboardText = text;
      },
    },
    shareSheet: {
      async shareText(text) {
        system.sharedTexts.push(text);
      },
      async shareFile(file) {
        system.sharedFiles.push(file);
      },
    },
    tileCache: {
      getSizeBytes: async () => system.tileCacheBytes,
      async clear() {
        system.tileCacheBytes = 0;
      },
    },
    interceptBackButton(onPress) {
      backButtonHandlers.add(onPress);
      return () => backButtonHandlers.delete(onPress);
    },
    async openAppSettings() {
      system.openedUrls.push('app-settings:');
    },
    async openUrl(url) {
      system.openedUrls.push(url);
    },
  } satisfies Platform;

  return {
    ...platform,
    http,
    system,
    pressBackButton: () => [...backButtonHandlers].pop()?.(),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

import type {Municipality} from '@okolica/core/municipality';
import type {AxiosAdapter} from 'axios';
import type {ComponentType, PropsWithChildren} from 'react';

import type {Observable, Unsubscribe} from '@/utils/observable';

import type {BackgroundTask} from './BackgroundTask';
import type {Geolocation} from './Geolocation';
import type {KeyValueStore} from './KeyValueStore';
import type {MapViewProps} from './MapView';
import type {Photos} from './Photos';
import type {ShareSheet} from './ShareSheet';
import type {TileCache} from './TileCache';

/** Everything that the app needs from its build and from the device. An entry point hands it to `<App>`. */
export interface Platform {
  apiUrl: string;
  appVersion: string;
  municipality: Municipality;
  /** BCP 47 tag of the device's first language. */
  deviceLocale: string;

  /** Part of the device's backup. */
  userStorage: KeyValueStore;
  /** Not backed up; the system may empty it between launches. */
  cacheStorage: KeyValueStore;
  /** A second cache, opened on first use: MMKV reads a whole file when it opens it. */
  searchIndexStorage: KeyValueStore;

  httpAdapter: AxiosAdapter;
  isOnline: Observable<boolean>;
  /** True on a connection that is paid by volume, such as a mobile network. */
  isConnectionMetered: Observable<boolean>;
  isForeground: Observable<boolean>;

  MapView: ComponentType<MapViewProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;

  backgroundTask: BackgroundTask;
  clipboard: {getText: () => Promise<string>; setText: (text: string) => void};
  geolocation: Geolocation;
  photos: Photos;
  shareSheet: ShareSheet;
  tileCache: TileCache;

  /** Replaces the default action of the Android back button until unsubscribed. */
  interceptBackButton: (onPress: () => void) => Unsubscribe;
  openAppSettings: () => Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
}

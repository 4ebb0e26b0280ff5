import type {LatLon} from '@okolica/core/geo/geometry';

import type {Unsubscribe} from '@/utils/observable';

/**
 * `denied` can be requested again; `blocked` can only be changed in the system settings.
 * iOS hides the permission while location services are off, and reports `servicesOff` instead.
 */
export type LocationPermission =
  'precise' | 'approximate' | 'denied' | 'blocked' | 'servicesOff';

export interface LocationFix extends LatLon {
  alt: number | null;
  accuracyM: number;
  timestampMs: number;
}

export interface PositionListener {
  /** The first fix of a watch can be an old one from the system's cache. */
  onFix: (fix: LocationFix) => void;
  /** After `servicesOff` the watch must be started again. `unavailable` can mean that the permission changed. */
  onError: (error: 'servicesOff' | 'unavailable') => void;
}

export interface Geolocation {
  /** Never prompts. Gives `denied` before the first request, and on Android also in place of `blocked`. */
  checkPermission: () => Promise<LocationPermission>;
  /** Asks for location access while the app is in use. */
  requestPermission: () => Promise<LocationPermission>;
  /** At most one watch at a time. On iOS it continues in the background until it is stopped. */
  watchPosition: (listener: PositionListener) => Unsubscribe;
  /** Opens the system settings as close to the location services switch as the platform allows. */
  openLocationSettings: () => Promise<void>;
}

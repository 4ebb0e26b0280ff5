import type {LatLon} from '@okolica/core/geo/geometry';

import type {Geolocation, PositionListener} from '@/platform/Geolocation';
import {combineUnsubscribes, createObservable} from '@/utils/observable';

import {deviceState} from './deviceState';
import {fetchDefaultPosition} from './fetchDefaultPosition';
import {locationState} from './locationState';

const FIX_INTERVAL_MS = 1000;
const ALTITUDE_M = 110;
const APPROXIMATE_ACCURACY_M = 2000;

const {permission, position, areServicesEnabled} = locationState;
const defaultPosition = createObservable<LatLon | null>(null);

function notifyListener({onFix, onError}: PositionListener): void {
  const point = position.get() ?? defaultPosition.get();
  if (permission.get() !== 'precise' && permission.get() !== 'approximate') {
    onError('unavailable');
  } else if (!areServicesEnabled.get()) {
    onError('servicesOff');
  } else if (point && locationState.hasSignal.get()) {
    onFix({
      ...point,
      alt: ALTITUDE_M,
      accuracyM:
        permission.get() === 'approximate'
          ? APPROXIMATE_ACCURACY_M
          : locationState.accuracyM.get(),
      timestampMs: Date.now(),
    });
  }
}

export const browserGeolocation: Geolocation = {
  checkPermission: async () => permission.get(),

  async requestPermission() {
    if (permission.get() === 'denied') {
      permission.set(locationState.promptAnswer.get());
    }
    return permission.get();
  },

  watchPosition(listener) {
    const notify = () => notifyListener(listener);
    const timer = setInterval(notify, FIX_INTERVAL_MS);
    void fetchDefaultPosition().then(defaultPosition.set, () =>
      listener.onError('unavailable'),
    );

    return combineUnsubscribes([
      () => clearInterval(timer),
      defaultPosition.subscribe(notify),
      position.subscribe(notify),
      areServicesEnabled.subscribe(notify),
      permission.subscribe(() => listener.onError('unavailable')),
    ]);
  },

  openLocationSettings: async () =>
    deviceState.openedUrl.set('location-settings:'),
};

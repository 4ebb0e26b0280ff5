import {Linking, Platform} from 'react-native';
import GeolocationService, {
  type GeoError,
  type GeoPosition,
  PositionError,
} from 'react-native-geolocation-service';
import {
  PERMISSIONS,
  check,
  checkLocationAccuracy,
  checkMultiple,
  request,
  requestMultiple,
} from 'react-native-permissions';

import type {
  Geolocation,
  LocationFix,
  LocationPermission,
} from '../Geolocation';

const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
const {LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  // The app explains disabled location services itself, and GPS works without Google's network location.
  showLocationDialog: false,
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
};

async function getAndroidPermission(
  getStatuses: typeof checkMultiple,
): Promise<LocationPermission> {
  const statuses = await getStatuses([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return 'precise';
  }
  if (statuses[ACCESS_COARSE_LOCATION] === 'granted') {
    return 'approximate';
  }
  return statuses[ACCESS_COARSE_LOCATION] === 'denied' ? 'denied' : 'blocked';
}

async function getIosPermission(
  getStatus: typeof check,
): Promise<LocationPermission> {
  const status = await getStatus(LOCATION_WHEN_IN_USE);
  if (status === 'granted') {
    return (await checkLocationAccuracy()) === 'full'
      ? 'precise'
      : 'approximate';
  }
  if (status === 'denied') {
    return 'denied';
  }
  // Only this call tells disabled services from a refusal. It does not prompt once the status is determined.
  const authorization =
    await GeolocationService.requestAuthorization('whenInUse');
  return authorization === 'disabled' ? 'servicesOff' : 'blocked';
}

function toLocationFix({coords, timestamp}: GeoPosition): LocationFix {
  // An unknown altitude is 0 on Android, and has a negative accuracy on iOS.
  const hasAltitude =
    coords.altitude !== 0 && (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    alt: hasAltitude ? coords.altitude : null,
    accuracyM: coords.accuracy,
    timestampMs: Math.round(timestamp),
  };
}

/** iOS also uses POSITION_UNAVAILABLE for a transient loss of signal. */
function isServicesOffError({code}: GeoError): boolean {
  return (
    Platform.OS === 'android' &&
    (code === PositionError.POSITION_UNAVAILABLE ||
      code === PositionError.SETTINGS_NOT_SATISFIED)
  );
}

export const nativeGeolocation: Geolocation = {
  checkPermission: () =>
    Platform.OS === 'android'
      ? getAndroidPermission(checkMultiple)
      : getIosPermission(check),

  requestPermission: () =>
    Platform.OS === 'android'
      ? getAndroidPermission(requestMultiple)
      : getIosPermission(request),

  watchPosition({onFix, onError}) {
    const watchId = GeolocationService.watchPosition(
      position => {
        // iOS marks invalid coordinates with a negative accuracy.
        if (position.coords.accuracy >= 0) {
          onFix(toLocationFix(position));
        }
      },
      error =>
        onError(isServicesOffError(error) ? 'servicesOff' : 'unavailable'),
      WATCH_OPTIONS,
    );
    return () => GeolocationService.clearWatch(watchId);
  },

  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};

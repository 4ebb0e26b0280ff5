import {Linking, Platform} from 'react-native';
import GeolocationService, {
  PositionError,
} from 'react-native-geolocation-service';
import * as permissions from 'react-native-permissions';

import {nativeGeolocation} from './nativeGeolocation';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {
    watchPosition: jest.fn(() => 7),
    clearWatch: jest.fn(),
    requestAuthorization: jest.fn(),
  },
  PositionError: {
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    SETTINGS_NOT_SATISFIED: 5,
  },
}));

const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} =
  permissions.PERMISSIONS.ANDROID;
const COORDS = {
  latitude: 52.1,
  longitude: 21,
  accuracy: 6,
  altitude: 110.5,
  altitudeAccuracy: 3,
};

function startWatch(os) {
  Platform.OS = os;
  const fixes = [];
  const errors = [];
  const stopWatch = nativeGeolocation.watchPosition({
    onFix: fix => fixes.push(fix),
    onError: error => errors.push(error),
  });
  const [emitPosition, emitError, options] =
    GeolocationService.watchPosition.mock.lastCall;
  return {fixes, errors, stopWatch, emitPosition, emitError, options};
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('permission', () => {
  it.each([
    ['granted', 'granted', 'precise'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])(
    'on Android with fine %s and coarse %s is %s',
    async (fine, coarse, expected) => {
      Platform.OS = 'android';
      permissions.requestMultiple.mockResolvedValue({
        [ACCESS_FINE_LOCATION]: fine,
        [ACCESS_COARSE_LOCATION]: coarse,
      });

      expect(await nativeGeolocation.requestPermission()).toBe(expected);
    },
  );

  it.each([
    [{status: 'granted', accuracy: 'full'}, 'precise'],
    [{status: 'granted', accuracy: 'reduced'}, 'approximate'],
    [{status: 'blocked', authorization: 'denied'}, 'blocked'],
    [{status: 'blocked', authorization: 'disabled'}, 'servicesOff'],
  ])(
    'on iOS with %j is %s',
    async ({status, accuracy, authorization}, expected) => {
      Platform.OS = 'ios';
      permissions.request.mockResolvedValue(status);
      permissions.checkLocationAccuracy.mockResolvedValue(accuracy);
      GeolocationService.requestAuthorization.mockResolvedValue(authorization);

      expect(await nativeGeolocation.requestPermission()).toBe(expected);
    },
  );

  it.each(['android', 'ios'])('is checked without a prompt on %s', async os => {
    Platform.OS = os;
    permissions.check.mockResolvedValue('denied');
    permissions.checkMultiple.mockResolvedValue({
      [ACCESS_FINE_LOCATION]: 'denied',
      [ACCESS_COARSE_LOCATION]: 'denied',
    });

    expect(await nativeGeolocation.checkPermission()).toBe('denied');
    expect(permissions.request).not.toHaveBeenCalled();
    expect(permissions.requestMultiple).not.toHaveBeenCalled();
    expect(GeolocationService.requestAuthorization).not.toHaveBeenCalled();
  });
});

describe('a watch', () => {
  it('replaces the coarse defaults of the library', () => {
    expect(startWatch('android').options).toMatchObject({
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: 1000,
    });
  });

  it('converts a position to a fix', () => {
    const {emitPosition, fixes} = startWatch('ios');

    emitPosition({coords: COORDS, timestamp: 1000.4});

    expect(fixes).toEqual([
      {lat: 52.1, lon: 21, alt: 110.5, accuracyM: 6, timestampMs: 1000},
    ]);
  });

  it.each([
    ['android', {altitude: 0, altitudeAccuracy: 0}],
    ['ios', {altitude: 12, altitudeAccuracy: -1}],
  ])('reports an unknown altitude on %s as null', (os, coords) => {
    const {emitPosition, fixes} = startWatch(os);

    emitPosition({coords: {...COORDS, ...coords}, timestamp: 1000});

    expect(fixes[0].alt).toBeNull();
  });

  it('drops a position that iOS marks as invalid', () => {
    const {emitPosition, fixes} = startWatch('ios');

    emitPosition({coords: {...COORDS, accuracy: -1}, timestamp: 1000});

    expect(fixes).toEqual([]);
  });

  it.each([
    ['POSITION_UNAVAILABLE', 'android', 'servicesOff'],
    ['SETTINGS_NOT_SATISFIED', 'android', 'servicesOff'],
    ['PERMISSION_DENIED', 'android', 'unavailable'],
    ['POSITION_UNAVAILABLE', 'ios', 'unavailable'],
    ['PERMISSION_DENIED', 'ios', 'unavailable'],
  ])('reports %s on %s as %s', (errorName, os, expectedError) => {
    const {emitError, errors} = startWatch(os);

    emitError({code: PositionError[errorName]});

    expect(errors).toEqual([expectedError]);
  });

  it('is cleared when it stops', () => {
    startWatch('ios').stopWatch();

    expect(GeolocationService.clearWatch).toHaveBeenCalledWith(7);
  });
});

describe('the location settings', () => {
  it('are a system screen on Android', async () => {
    Platform.OS = 'android';

    await nativeGeolocation.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });

  it('are the settings of the app on iOS', async () => {
    Platform.OS = 'ios';

    await nativeGeolocation.openLocationSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

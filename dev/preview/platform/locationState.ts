import type {LatLon} from '@okolica/core/geo/geometry';

import type {LocationPermission} from '@/platform/Geolocation';

import {createDeviceState} from './deviceState';

export const locationState = {
  permission: createDeviceState<LocationPermission>(
    'locationPermission',
    'denied',
  ),
  promptAnswer: createDeviceState<LocationPermission>(
    'locationPromptAnswer',
    'precise',
  ),
  areServicesEnabled: createDeviceState('areLocationServicesEnabled', true),
  hasSignal: createDeviceState('hasGpsSignal', true),
  /** `null` stands for the result of `fetchDefaultPosition`. */
  position: createDeviceState<LatLon | null>('position', null),
  accuracyM: createDeviceState('accuracyM', 6),
  isBackgroundPermitted: createDeviceState('isBackgroundPermitted', true),
  notificationTitle: createDeviceState('notificationTitle', ''),
};

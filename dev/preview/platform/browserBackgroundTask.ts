import type {BackgroundTask} from '@/platform/BackgroundTask';

import {locationState} from './locationState';

const {isBackgroundPermitted, notificationTitle} = locationState;

// The notification ends with the process.
window.addEventListener('pagehide', () => notificationTitle.set(''));

export const browserBackgroundTask: BackgroundTask = {
  checkPermission: async () => isBackgroundPermitted.get(),
  requestPermission: async () => {},
  start: async ({title}) => notificationTitle.set(title),
  stop: async () => notificationTitle.set(''),
};

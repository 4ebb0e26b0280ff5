import type {BackgroundTask} from '@/platform/BackgroundTask';

import {locationState} from './locationState';

const {isBackgroundPermitted, notificationTitle} = locationState;

// The notification ends with the process.
window.addEventListener('pagehide', () => notificationTitle.set(''));

export const browserBackgroundTask: BackgroundTask = {
  requestPermission: async () => isBackgroundPermitted.get(),
  start: async ({title}) => notificationTitle.set(title),
  stop: async () => notificationTitle.set(''),
};

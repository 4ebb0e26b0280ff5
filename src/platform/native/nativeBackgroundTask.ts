import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';

import {color} from '@/constants/color';

import type {BackgroundTask} from '../BackgroundTask';

/** The library stops the service when the task resolves, so this one stays pending until `stop`. */
function runUntilStopped(): Promise<void> {
  return new Promise(() => {});
}

/** A location service needs no background location permission, but its notification needs one to be visible. */
const androidForegroundService: BackgroundTask = {
  async checkPermission() {
    const {status} = await checkNotifications();
    return status === 'granted';
  },
  async requestPermission() {
    // Rejected while the app has no activity; `checkPermission` then reports the refusal.
    await requestNotifications().catch(() => {});
  },
  start: ({title, description}) =>
    BackgroundService.start(runUntilStopped, {
      taskName: 'RouteRecording',
      taskTitle: title,
      taskDesc: description,
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      color: color.brand,
      foregroundServiceType: ['location'],
    }),
  stop: () => BackgroundService.stop(),
};

/** With `location` in UIBackgroundModes, the running watch itself keeps the app alive. */
const iosLocationMode: BackgroundTask = {
  checkPermission: async () => true,
  requestPermission: async () => {},
  start: async () => {},
  stop: async () => {},
};

export const nativeBackgroundTask =
  Platform.OS === 'android' ? androidForegroundService : iosLocationMode;

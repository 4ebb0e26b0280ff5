import {combineUnsubscribes, createObservable} from '@/utils/observable';

import type {ServiceDependencies} from '../ServiceDependencies';
import type {LocationService} from '../location/createLocationService';
import {createRouteRecorder} from './createRouteRecorder';
import {createRouteStore} from './createRouteStore';
import {
  type BackgroundStatus,
  manageBackgroundTask,
} from './manageBackgroundTask';

export function createRouteServices(
  dependencies: Omit<ServiceDependencies, 'apiClient'> & {
    location: LocationService;
  },
) {
  const store = createRouteStore(dependencies.platform.userStorage);
  const backgroundStatus = createObservable<BackgroundStatus>('stopped');
  const recorder = createRouteRecorder({
    ...dependencies,
    store,
    backgroundStatus,
  });

  return {
    store,
    recorder,
    backgroundStatus,
    start: () =>
      combineUnsubscribes([
        recorder.start(),
        manageBackgroundTask(
          dependencies,
          recorder.recording,
          backgroundStatus,
        ),
      ]),
  };
}

import type {LocationPermission} from '@/platform/Geolocation';
import {
  type Observable,
  type Unsubscribe,
  combineUnsubscribes,
  createObservable,
} from '@/utils/observable';

import type {ServiceDependencies} from '../ServiceDependencies';
import type {LocationState} from './LocationState';
import {createPositionWatch} from './createPositionWatch';

/** A `foreground` consumer needs fixes only while the app is visible. */
type WatchScope = 'foreground' | 'background';

export interface LocationService {
  state: Observable<LocationState>;
  /** Keeps GPS running, when it is permitted, until the returned function is called. Never prompts. */
  acquireWatch: (scope: WatchScope) => Unsubscribe;
  /** Shows the system prompt if the system still allows it, and resolves to the state that follows. */
  requestPermission: () => Promise<LocationState>;
  start: () => Unsubscribe;
}

export function createLocationService({
  platform: {geolocation, isForeground},
}: Pick<ServiceDependencies, 'platform'>): LocationService {
  const consumers = new Set<{scope: WatchScope}>();
  const watch = createPositionWatch(geolocation, refreshPermission);
  let permission: LocationPermission | 'notAsked' = 'notAsked';
  const state = createObservable(computeState());

  function computeState(): LocationState {
    if (permission !== 'precise' && permission !== 'approximate') {
      return {status: permission, isApproximate: false, fix: null};
    }
    const isApproximate = permission === 'approximate';
    const reading = watch.reading.get();
    return reading === 'servicesOff'
      ? {status: 'servicesOff', isApproximate, fix: null}
      : {status: reading ? 'ready' : 'waiting', isApproximate, fix: reading};
  }

  function updateWatch(): void {
    const isGranted = permission === 'precise' || permission === 'approximate';
    const isNeeded = Array.from(consumers).some(
      ({scope}) => scope === 'background' || isForeground.get(),
    );
    if (isGranted && isNeeded) {
      watch.start();
    } else {
      watch.stop();
    }
  }

  function setPermission(newPermission: LocationPermission): void {
    if (newPermission !== permission) {
      permission = newPermission;
      updateWatch();
      state.set(computeState());
    }
  }

  function handlePermissionCheck(result: LocationPermission): void {
    // A check also gives `denied` for these two states, which only a request can tell apart.
    const isAmbiguous =
      result === 'denied' &&
      (permission === 'notAsked' || permission === 'blocked');
    if (!isAmbiguous) {
      setPermission(result);
    }
  }

  function refreshPermission(): void {
    // After a failed check the last known permission stands.
    geolocation.checkPermission().then(handlePermissionCheck, () => {});
  }

  return {
    state,

    acquireWatch(scope) {
      const consumer = {scope};
      consumers.add(consumer);
      updateWatch();
      return () => {
        consumers.delete(consumer);
        updateWatch();
      };
    },

    async requestPermission() {
      // Android rejects a request while the app has no activity.
      setPermission(
        await geolocation.requestPermission().catch(() => 'denied' as const),
      );
      return state.get();
    },

    start() {
      refreshPermission();
      return combineUnsubscribes([
        watch.reading.subscribe(() => state.set(computeState())),
        isForeground.subscribe(updateWatch),
        isForeground.subscribe(refreshPermission),
        watch.dispose,
      ]);
    },
  };
}

import {MAX_ROUTE_POINT_COUNT} from '@okolica/core/routes/route';
import {v4 as createUuid} from 'uuid';

import type {LocationFix} from '@/platform/Geolocation';
import {
  type Observable,
  type Unsubscribe,
  combineUnsubscribes,
  createObservable,
} from '@/utils/observable';

import type {ServiceDependencies} from '../ServiceDependencies';
import {
  type LocationState,
  canReceivePreciseFixes,
} from '../location/LocationState';
import type {LocationService} from '../location/createLocationService';
import {
  type Recording,
  createRecording,
  endSegment,
  restoreRecording,
  startSegment,
  toFinishedRoute,
  toRoute,
} from './Recording';
import {applyFix} from './applyFix';
import type {RouteStore} from './createRouteStore';
import {getDefaultRouteName} from './getDefaultRouteName';
import type {BackgroundStatus} from './manageBackgroundTask';

interface RecorderDependencies extends Pick<
  ServiceDependencies,
  'platform' | 'i18n'
> {
  store: RouteStore;
  location: LocationService;
  backgroundStatus: Observable<BackgroundStatus>;
}

/** `startRoute`, `resumeRoute` and `finishRoute` throw, and change nothing, when the write fails. */
export function createRouteRecorder({
  platform: {isForeground},
  i18n,
  store,
  location,
  backgroundStatus,
}: RecorderDependencies) {
  const activeRoute = store.records
    .get()
    .find(route => route.status !== 'Finished');
  const recording = createObservable(
    activeRoute
      ? restoreRecording(activeRoute, store.readChunks(activeRoute.id))
      : null,
  );
  /** The route that reached the point limit, until the UI has reported it. */
  const autoStoppedRouteId = createObservable<string | null>(null);
  let releaseWatch: Unsubscribe | null = null;

  function saveRecording(next: Recording): void {
    store.saveRecord(toRoute(next));
    recording.set(next);
  }

  /** For transitions that have no caller to report to. A stored Recording route is restored as Paused too. */
  function pauseOnWriteFailure(transition: () => void): void {
    try {
      transition();
    } catch {
      const current = recording.get();
      recording.set(current && endSegment(current, 'writeFailed'));
    }
  }

  function startRoute(): void {
    if (recording.get()) {
      throw new Error('startRoute was called while a route was active.');
    }
    saveRecording(
      startSegment(createRecording(createUuid(), getDefaultRouteName(i18n.t))),
    );
  }

  function pauseRoute(): void {
    const current = recording.get();
    if (current) {
      pauseOnWriteFailure(() => saveRecording(endSegment(current, null)));
    }
  }

  function resumeRoute(): void {
    const current = recording.get();
    if (current?.route.status === 'Paused') {
      saveRecording(startSegment({...current, interruption: null}));
    }
  }

  function finishRoute(): void {
    const current = recording.get();
    if (current) {
      store.saveRecord(toFinishedRoute(current));
      recording.set(null);
    }
  }

  function recordFix(current: Recording, fix: LocationFix): void {
    const next = applyFix(current, fix);
    const {route, chunks} = next;
    if (chunks !== current.chunks) {
      store.writeLastChunk(route.id, chunks);
    }
    recording.set(next);
    if (route.pointCount >= MAX_ROUTE_POINT_COUNT) {
      finishRoute();
      autoStoppedRouteId.set(route.id);
    } else {
      // Also after a dropped fix, so that time spent standing still survives a kill.
      store.saveRecord(toRoute(next));
    }
  }

  function handleLocationChange(state: LocationState): void {
    const current = recording.get();
    if (current?.route.status !== 'Recording') {
      return;
    }
    if (!canReceivePreciseFixes(state)) {
      saveRecording(endSegment(current, 'locationLost'));
    } else if (state.fix) {
      recordFix(current, state.fix);
    }
  }

  function handleAppStateChange(): void {
    const current = recording.get();
    if (current?.route.status !== 'Recording') {
      return;
    }
    const canRun = isForeground.get() || backgroundStatus.get() === 'running';
    if (canRun && !current.openSegment) {
      saveRecording(startSegment(current));
    } else if (!canRun && current.openSegment) {
      saveRecording(endSegment(current, 'leftForeground'));
    }
  }

  function updateWatch(current: Recording | null): void {
    if (current?.openSegment) {
      releaseWatch ??= location.acquireWatch('background');
    } else {
      releaseWatch?.();
      releaseWatch = null;
    }
  }

  function startRecorder(): Unsubscribe {
    return combineUnsubscribes([
      recording.subscribe(updateWatch),
      location.state.subscribe(state =>
        pauseOnWriteFailure(() => handleLocationChange(state)),
      ),
      isForeground.subscribe(() => pauseOnWriteFailure(handleAppStateChange)),
      backgroundStatus.subscribe(() =>
        pauseOnWriteFailure(handleAppStateChange),
      ),
      () => updateWatch(null),
    ]);
  }

  return {
    recording,
    autoStoppedRouteId,
    startRoute,
    pauseRoute,
    resumeRoute,
    finishRoute,
    start: startRecorder,
  };
}

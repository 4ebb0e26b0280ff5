import type {LocationFix} from '@/platform/Geolocation';

import {buildPointNorth} from '../builders/routes';
import {type FakeDevice, createFakeDevice} from '../fakes/createFakeDevice';
import {startTestServices} from '../startTestServices';

/** Runs the services with location permission. To restart them, call `stop` and pass the same `device` again. */
export async function startTestRecorder(
  device: FakeDevice = createFakeDevice(),
) {
  device.geolocation.permission = 'precise';
  const {routes, settings, stop} = startTestServices(device);
  await jest.advanceTimersByTimeAsync(0);

  /** Emits one fix at each distance north of the default position. */
  function emitFixes(distancesM: number[], overrides?: Partial<LocationFix>) {
    for (const distanceM of distancesM) {
      device.geolocation.emitFix({...buildPointNorth(distanceM), ...overrides});
    }
  }

  return {
    ...routes,
    device,
    settings,
    stop,
    emitFixes,
    getActiveRoute: () => routes.recorder.recording.get()?.route,
    getStoredRoute: () => routes.store.records.get()[0],
  };
}

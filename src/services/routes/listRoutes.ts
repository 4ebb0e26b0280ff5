import type {Route} from '@okolica/core/routes/route';

import {type Recording, toRoute} from './Recording';

/** The active route, then the finished ones from the newest. `recording` is ahead of its stored record after a kill. */
export function listRoutes(
  storedRoutes: Route[],
  recording: Recording | null,
): Route[] {
  const finishedRoutes = storedRoutes
    .filter(route => route.status === 'Finished')
    .sort((first, second) => (first.startedAt < second.startedAt ? 1 : -1));
  return recording ? [toRoute(recording), ...finishedRoutes] : finishedRoutes;
}

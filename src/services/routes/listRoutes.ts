import type {Route} from '@okolica/core/routes/route';

import {sortNewestFirst} from '@/utils/sortNewestFirst';

import {type Recording, toRoute} from './Recording';

/** The active route, then the finished ones from the newest. `recording` is ahead of its stored record after a kill. */
export function listRoutes(
  storedRoutes: Route[],
  recording: Recording | null,
): Route[] {
  const finishedRoutes = sortNewestFirst(
    storedRoutes.filter(route => route.status === 'Finished'),
    route => route.startedAt,
  );
  return recording ? [toRoute(recording), ...finishedRoutes] : finishedRoutes;
}

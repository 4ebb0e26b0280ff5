import type {Route} from '@okolica/core/routes/route';
import {buildThumbnailPath} from '@okolica/core/routes/thumbnail';
import {getTrackDistanceM} from '@okolica/core/routes/track';

import type {PointChunk} from './createRouteStore';

/** Why recording was last interrupted without a command of the user. */
export type Interruption =
  'appKilled' | 'leftForeground' | 'locationLost' | 'writeFailed';

/** The immutable state of the one route that is Recording or Paused. */
export interface Recording {
  route: Omit<Route, 'durationS'>;
  /** A chunk keeps its identity until it changes. */
  chunks: PointChunk[];
  /** The total duration of the closed segments. */
  closedDurationMs: number;
  /** `isConnected` means that a fix of this segment was at the last point, so the next point continues the line. */
  openSegment: {startMs: number; isConnected: boolean} | null;
  interruption: Interruption | null;
}

export function createRecording(id: string, name: string): Recording {
  return {
    route: {
      id,
      name,
      status: 'Recording',
      startedAt: new Date().toISOString(),
      endedAt: null,
      distanceM: 0,
      pointCount: 0,
      thumbnailPath: '',
    },
    chunks: [],
    closedDurationMs: 0,
    openSegment: null,
    interruption: null,
  };
}

/** `chunks` are ahead of the route's totals after a kill between their writes, and behind when one is unreadable. */
export function restoreRecording(
  {durationS, ...route}: Route,
  chunks: PointChunk[],
): Recording {
  const points = chunks.flat();
  return {
    route: {
      ...route,
      status: 'Paused',
      distanceM: Math.max(route.distanceM, getTrackDistanceM(points)),
      pointCount: Math.max(route.pointCount, points.length),
    },
    chunks,
    closedDurationMs: durationS * 1000,
    openSegment: null,
    interruption: route.status === 'Recording' ? 'appKilled' : null,
  };
}

export function getElapsedMs({
  closedDurationMs,
  openSegment,
}: Recording): number {
  // The clock can be set back during a segment.
  return openSegment
    ? closedDurationMs + Math.max(0, Date.now() - openSegment.startMs)
    : closedDurationMs;
}

export function toRoute(recording: Recording): Route {
  return {
    ...recording.route,
    durationS: Math.floor(getElapsedMs(recording) / 1000),
  };
}

export function toFinishedRoute(recording: Recording): Route {
  return {
    ...toRoute(recording),
    status: 'Finished',
    endedAt: new Date().toISOString(),
    thumbnailPath: buildThumbnailPath(recording.chunks.flat()),
  };
}

export function startSegment(recording: Recording): Recording {
  return {
    ...recording,
    route: {...recording.route, status: 'Recording'},
    openSegment: {startMs: Date.now(), isConnected: false},
  };
}

/** After `leftForeground` the route stays Recording, since it continues without a command. */
export function endSegment(
  recording: Recording,
  interruption: Interruption | null,
): Recording {
  const status = interruption === 'leftForeground' ? 'Recording' : 'Paused';
  return {
    ...recording,
    route: {...recording.route, status},
    closedDurationMs: getElapsedMs(recording),
    openSegment: null,
    interruption,
  };
}

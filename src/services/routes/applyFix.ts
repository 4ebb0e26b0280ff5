import {getDistanceM} from '@okolica/core/geo/distance';
import {
  MAX_POINT_ACCURACY_M,
  MAX_ROUTE_POINT_COUNT,
  MIN_POINT_SPACING_M,
  type RoutePoint,
} from '@okolica/core/routes/route';
import {getStepDistanceM} from '@okolica/core/routes/track';

import type {LocationFix} from '@/platform/Geolocation';

import type {Recording} from './Recording';
import {CHUNK_SIZE, type PointChunk} from './createRouteStore';

function roundNumber(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

/** Seven decimals of a degree are about a centimetre. */
function toRoutePoint(fix: LocationFix, isSegmentStart: boolean): RoutePoint {
  return {
    lat: roundNumber(fix.lat, 7),
    lon: roundNumber(fix.lon, 7),
    alt: fix.alt === null ? null : roundNumber(fix.alt, 1),
    accuracyM: roundNumber(fix.accuracyM, 1),
    t: new Date(fix.timestampMs).toISOString(),
    ...(isSegmentStart && {isSegmentStart}),
  };
}

/** An empty chunk stands for an unreadable one, which must not be overwritten. */
function appendPoint(chunks: PointChunk[], point: RoutePoint): PointChunk[] {
  const lastChunk = chunks[chunks.length - 1] ?? [];
  return lastChunk.length === 0 || lastChunk.length >= CHUNK_SIZE
    ? [...chunks, [point]]
    : [...chunks.slice(0, -1), [...lastChunk, point]];
}

/** Adds `fix` as a point unless a filter drops it, in which case `chunks` keeps its identity. */
export function applyFix(recording: Recording, fix: LocationFix): Recording {
  const {route, chunks, openSegment} = recording;
  if (
    !openSegment ||
    route.pointCount >= MAX_ROUTE_POINT_COUNT ||
    fix.timestampMs < openSegment.startMs ||
    fix.accuracyM > MAX_POINT_ACCURACY_M
  ) {
    return recording;
  }

  const connectedSegment = {...openSegment, isConnected: true};
  const lastChunk = chunks[chunks.length - 1];
  const lastPoint = lastChunk?.[lastChunk.length - 1];
  if (lastPoint && getDistanceM(lastPoint, fix) < MIN_POINT_SPACING_M) {
    return {...recording, openSegment: connectedSegment};
  }

  const point = toRoutePoint(fix, !openSegment.isConnected);
  return {
    ...recording,
    route: {
      ...route,
      distanceM: route.distanceM + getStepDistanceM(lastPoint, point),
      pointCount: route.pointCount + 1,
    },
    chunks: appendPoint(chunks, point),
    openSegment: connectedSegment,
  };
}

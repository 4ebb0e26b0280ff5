import {expandBounds} from '@okolica/core/geo/bounds';
import {toPosition} from '@okolica/core/geo/geometry';
import type {RoutePoint} from '@okolica/core/routes/route';
import {getTrackBounds, splitIntoSegments} from '@okolica/core/routes/track';
import type {Feature} from 'geojson';

import {color} from '@/constants/color';
import type {CameraTarget, ShapeLayer, ShapeSource} from '@/platform/MapView';
import type {PointChunk} from '@/services/routes/createRouteStore';

import {SHAPE_ANCHORS} from './anchors';

const MIN_VIEW_SIZE_M = 200;

const TRACK_LAYERS: ShapeLayer[] = [
  {
    id: 'gap',
    type: 'line',
    filter: ['==', ['get', 'kind'], 'gap'],
    layout: {'line-cap': 'round'},
    paint: {
      'line-color': color.textMuted,
      'line-width': 3,
      'line-dasharray': [0.1, 2],
    },
  },
  {
    // With a round cap, the casing of one chunk would cut the line of the chunk before it.
    id: 'casing',
    type: 'line',
    filter: ['==', ['get', 'kind'], 'segment'],
    layout: {'line-join': 'round'},
    paint: {'line-color': color.surface, 'line-width': 8},
  },
  {
    id: 'line',
    type: 'line',
    filter: ['==', ['get', 'kind'], 'segment'],
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {'line-color': color.route, 'line-width': 5},
  },
];

function buildLine(kind: 'segment' | 'gap', points: RoutePoint[]): Feature {
  return {
    type: 'Feature',
    properties: {kind},
    geometry: {type: 'LineString', coordinates: points.map(toPosition)},
  };
}

/** A solid line for each segment, and a dotted one across each gap between them. */
export function buildTrackSource(
  id: string,
  points: RoutePoint[],
): ShapeSource {
  const features: Feature[] = [];
  let previousSegment: RoutePoint[] | undefined;
  for (const segment of splitIntoSegments(points)) {
    if (previousSegment) {
      features.push(
        buildLine('gap', [
          ...previousSegment.slice(-1),
          ...segment.slice(0, 1),
        ]),
      );
    }
    if (segment.length > 1) {
      features.push(buildLine('segment', segment));
    }
    previousSegment = segment;
  }

  return {
    id,
    data: {type: 'FeatureCollection', features},
    layers: TRACK_LAYERS,
    beforeId: SHAPE_ANCHORS.routes,
  };
}

const sourcesByChunk = new WeakMap<PointChunk, ShapeSource>();

/** One source per chunk, reused while the chunk is unchanged, so that a new point sends one chunk to the map. */
export function getChunkSources(chunks: PointChunk[]): ShapeSource[] {
  return chunks.map((chunk, index) => {
    let source = sourcesByChunk.get(chunk);
    if (!source) {
      const previousEnd = chunks[index - 1]?.slice(-1) ?? [];
      source = buildTrackSource(
        `recording-${index}`,
        previousEnd.concat(chunk),
      );
      sourcesByChunk.set(chunk, source);
    }
    return source;
  });
}

/** `id` is also the name of the sprite image. */
export function buildEndpointSource(
  id: 'route-start' | 'route-end',
  point: RoutePoint,
): ShapeSource {
  return {
    id,
    data: {type: 'Point', coordinates: toPosition(point)},
    layers: [
      {
        id: 'icon',
        type: 'symbol',
        layout: {'icon-image': id, 'icon-allow-overlap': true},
      },
    ],
    // Above the route anchor, under which later chunks are added.
    beforeId: SHAPE_ANCHORS.selection,
  };
}

/** `points` must not be empty. */
export function getTrackTarget(points: RoutePoint[]): CameraTarget {
  return {bounds: expandBounds(getTrackBounds(points), MIN_VIEW_SIZE_M)};
}

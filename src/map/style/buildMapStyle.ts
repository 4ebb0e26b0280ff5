import type {
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type {AreaGeometry} from '@okolica/core/geo/geometry';
import type {MultiPolygon} from 'geojson';

import {color} from '@/constants/color';

import {
  OVERLAY_SLOT_COUNT,
  SHAPE_ANCHORS,
  getOverlayAnchorId,
} from '../anchors';
import {MAP_ASSETS_URL} from '../mapAssets';
import {BASE_MAP_SOURCE_ID, baseMapSource} from './baseMapSource';
import {buildingLayer, groundLayers} from './groundLayers';
import {labelLayers} from './labelLayers';
import {roadLayers} from './roadLayers';

const WORLD_RING = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

/** The world without the municipality. A hole in the boundary is another municipality, so it is covered too. */
function buildOutsideMask(boundary: AreaGeometry): MultiPolygon {
  const polygons =
    boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;
  const outerRings = polygons.flatMap(rings => rings.slice(0, 1));
  const holes = polygons.flatMap(rings => rings.slice(1));
  return {
    type: 'MultiPolygon',
    coordinates: [[WORLD_RING, ...outerRings], ...holes.map(hole => [hole])],
  };
}

function buildAnchorLayer(id: string): LayerSpecification {
  return {id, type: 'background', layout: {visibility: 'none'}};
}

export function buildMapStyle(boundary: AreaGeometry): StyleSpecification {
  const overlayAnchorIds = Array.from(
    {length: OVERLAY_SLOT_COUNT},
    (_, slotIndex) => getOverlayAnchorId(slotIndex),
  );

  return {
    version: 8,
    glyphs: `${MAP_ASSETS_URL}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${MAP_ASSETS_URL}/sprite`,
    sources: {
      [BASE_MAP_SOURCE_ID]: baseMapSource,
      boundary: {type: 'geojson', data: boundary},
      outside: {type: 'geojson', data: buildOutsideMask(boundary)},
    },
    layers: [
      ...groundLayers,
      ...roadLayers,
      buildingLayer,
      ...overlayAnchorIds.map(buildAnchorLayer),
      ...labelLayers,
      {
        id: 'outside',
        type: 'fill',
        source: 'outside',
        paint: {'fill-color': color.surface, 'fill-opacity': 0.45},
      },
      {
        id: 'boundary',
        type: 'line',
        source: 'boundary',
        layout: {'line-join': 'round'},
        paint: {'line-color': color.brand, 'line-width': 1.8},
      },
      ...Object.values(SHAPE_ANCHORS).map(buildAnchorLayer),
    ],
  };
}

import type {
  FilterSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {
  BASE_MAP_MAX_ZOOM,
  BASE_MAP_MIN_ZOOM,
  MAP_ASSETS_URL,
} from '../mapAssets';

export const BASE_MAP_SOURCE_ID = 'basemap';

/** The bundled vector tiles, in the OpenMapTiles schema. */
export const baseMapSource: VectorSourceSpecification = {
  type: 'vector',
  tiles: [`${MAP_ASSETS_URL}/tiles/{z}/{x}/{y}.pbf`],
  minzoom: BASE_MAP_MIN_ZOOM,
  maxzoom: BASE_MAP_MAX_ZOOM,
};

export function matchClasses(classes: string[]): FilterSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

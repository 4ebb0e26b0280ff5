import type {SymbolLayerSpecification} from '@maplibre/maplibre-gl-style-spec';

import {font} from '@/constants/typography';

import {AMENITIES} from '../amenities';
import {BASE_MAP_SOURCE_ID, matchClasses} from './baseMapSource';

interface LabelOptions extends Omit<
  SymbolLayerSpecification,
  'type' | 'source' | 'paint'
> {
  textColor: string;
}

function buildLabelLayer({
  textColor,
  layout,
  ...layer
}: LabelOptions): SymbolLayerSpecification {
  return {
    ...layer,
    type: 'symbol',
    source: BASE_MAP_SOURCE_ID,
    layout: {
      'text-field': ['coalesce', ['get', 'name'], ['get', 'name:latin']],
      'text-font': [font.medium],
      'text-size': 12,
      ...layout,
    },
    paint: {
      'text-color': textColor,
      'text-halo-color': '#FFFFFF',
      'text-halo-width': 1.3,
    },
  };
}

const amenityLabels = AMENITIES.map((amenity): LabelOptions => ({
  id: `amenity-${amenity.iconName}`,
  'source-layer': 'poi',
  minzoom: 15,
  filter: ['in', ['get', 'subclass'], ['literal', amenity.subclasses]],
  textColor: amenity.color,
  layout: {
    'icon-image': `amenity-${amenity.iconName}`,
    'text-size': 11,
    'text-anchor': 'top',
    'text-offset': [0, 1.15],
    'text-max-width': 8,
    'text-optional': true,
  },
}));

/** When labels collide, the later layer wins. */
const labels: LabelOptions[] = [
  {
    id: 'house-number',
    'source-layer': 'housenumber',
    minzoom: 16.8,
    textColor: '#6E6B64',
    layout: {'text-field': ['get', 'housenumber'], 'text-size': 10},
  },
  {
    id: 'waterway-label',
    'source-layer': 'waterway',
    minzoom: 13,
    textColor: '#3C7DB0',
    layout: {'symbol-placement': 'line', 'text-letter-spacing': 0.08},
  },
  {id: 'water-label', 'source-layer': 'water_name', textColor: '#3C7DB0'},
  {
    id: 'street-label',
    'source-layer': 'transportation_name',
    minzoom: 13.8,
    textColor: '#585C68',
    layout: {
      'symbol-placement': 'line',
      'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10.5, 18, 13.5],
    },
  },
  ...amenityLabels.reverse(),
  {
    id: 'district-label',
    'source-layer': 'place',
    minzoom: 11,
    maxzoom: 15.5,
    filter: matchClasses(['suburb', 'quarter', 'village', 'hamlet']),
    textColor: '#6A6F7C',
    layout: {
      'text-size': ['interpolate', ['linear'], ['zoom'], 11, 10, 15, 13],
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.08,
      'text-max-width': 7,
      'text-padding': 10,
    },
  },
  {
    id: 'town-label',
    'source-layer': 'place',
    maxzoom: 13,
    filter: matchClasses(['city', 'town']),
    textColor: '#22252C',
    layout: {'text-font': [font.semiBold], 'text-size': 18},
  },
];

export const labelLayers = labels.map(buildLabelLayer);

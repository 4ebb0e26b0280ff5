import type {
  FillLayerSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {BASE_MAP_SOURCE_ID, matchClasses} from './baseMapSource';

const WATER_COLOR = '#A9D3F2';

function buildAreaLayer(
  sourceLayer: string,
  classes: [string, ...string[]],
  fillColor: string,
): FillLayerSpecification {
  return {
    id: `${sourceLayer}-${classes[0]}`,
    type: 'fill',
    source: BASE_MAP_SOURCE_ID,
    'source-layer': sourceLayer,
    filter: matchClasses(classes),
    paint: {'fill-color': fillColor},
  };
}

export const groundLayers: LayerSpecification[] = [
  {
    id: 'background',
    type: 'background',
    paint: {'background-color': '#F4F3EF'},
  },
  buildAreaLayer('landcover', ['farmland'], '#EFF2E2'),
  buildAreaLayer('landuse', ['residential'], '#EFEDE7'),
  buildAreaLayer(
    'landuse',
    ['school', 'university', 'college', 'kindergarten', 'hospital'],
    '#F4EEE2',
  ),
  buildAreaLayer('landuse', ['industrial', 'railway'], '#ECECEF'),
  buildAreaLayer('landcover', ['grass', 'wetland'], '#DFEED5'),
  buildAreaLayer(
    'landuse',
    ['cemetery', 'pitch', 'playground', 'stadium'],
    '#D5E8D0',
  ),
  buildAreaLayer('landcover', ['wood'], '#C8E3C0'),
  {
    id: 'waterway',
    type: 'line',
    source: BASE_MAP_SOURCE_ID,
    'source-layer': 'waterway',
    paint: {
      'line-color': WATER_COLOR,
      'line-width': [
        'interpolate',
        ['exponential', 1.5],
        ['zoom'],
        10,
        ['match', ['get', 'class'], 'river', 1.2, 0.3],
        18,
        ['match', ['get', 'class'], 'river', 16, 3],
      ],
    },
  },
  {
    id: 'water',
    type: 'fill',
    source: BASE_MAP_SOURCE_ID,
    'source-layer': 'water',
    paint: {'fill-color': WATER_COLOR},
  },
];

export const buildingLayer: FillLayerSpecification = {
  id: 'building',
  type: 'fill',
  source: BASE_MAP_SOURCE_ID,
  'source-layer': 'building',
  minzoom: 13,
  paint: {
    'fill-color': '#E2DFD8',
    'fill-outline-color': [
      'interpolate',
      ['linear'],
      ['zoom'],
      14.5,
      '#E2DFD8',
      16,
      '#D0CCC4',
    ],
    'fill-opacity': ['interpolate', ['linear'], ['zoom'], 13, 0, 13.7, 1],
  },
};

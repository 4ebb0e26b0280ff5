import type {LineLayerSpecification} from '@maplibre/maplibre-gl-style-spec';

import {BASE_MAP_SOURCE_ID, matchClasses} from './baseMapSource';

type WidthStop = [zoom: number, widthPx: number];

const SECONDARY = ['secondary', 'tertiary'];
const PRIMARY = ['motorway', 'trunk', 'primary'];

/** The layer appears at the zoom of its first width stop. */
function buildRoadLayer(
  id: string,
  classes: string[],
  lineColor: string,
  widthStops: [WidthStop, ...WidthStop[]],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: BASE_MAP_SOURCE_ID,
    'source-layer': 'transportation',
    filter: matchClasses(classes),
    minzoom: widthStops[0][0],
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': lineColor,
      'line-width': [
        'interpolate',
        ['exponential', 1.5],
        ['zoom'],
        ...widthStops.flat(),
      ],
    },
  };
}

// prettier-ignore
export const roadLayers = [
  buildRoadLayer('path', ['path', 'track'], '#FFFFFF', [[14.5, 0.5], [19, 5]]),
  buildRoadLayer('service-casing', ['service'], '#E2E1DD', [[15, 2], [19, 18]]),
  buildRoadLayer('minor-casing', ['minor'], '#DEDDD9', [[11, 0.9], [13, 1.9], [19, 38]]),
  buildRoadLayer('secondary-casing', SECONDARY, '#CFCDC7', [[9.5, 1.6], [14, 6], [19, 52]]),
  buildRoadLayer('primary-casing', PRIMARY, '#E6BD6E', [[8, 1.8], [14, 7.5], [19, 58]]),
  buildRoadLayer('service', ['service'], '#FFFFFF', [[14, 0.6], [19, 16]]),
  buildRoadLayer('minor', ['minor'], '#FFFFFF', [[11, 0.4], [13, 1], [19, 35]]),
  buildRoadLayer('secondary', SECONDARY, '#FFFFFF', [[9.5, 0.5], [14, 4.4], [19, 49]]),
  buildRoadLayer('primary', PRIMARY, '#FDEBC0', [[8, 0.6], [14, 5.8], [19, 55]]),
  buildRoadLayer('rail', ['rail'], '#BFC1C9', [[10, 0.5], [18, 2]]),
];

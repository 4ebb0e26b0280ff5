import {toPosition} from '@okolica/core/geo/geometry';
import {getMetersPerPixel} from '@okolica/core/geo/mapScale';
import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';

import {color} from '@/constants/color';
import {useLocation} from '@/hooks/useLocation';
import {SHAPE_ANCHORS} from '@/map/anchors';
import type {LocationFix} from '@/platform/Geolocation';
import {
  MAP_MAX_ZOOM,
  type ShapeLayer,
  type ShapeSource,
} from '@/platform/MapView';

const LAYERS: ShapeLayer[] = [
  {
    id: 'accuracy',
    type: 'circle',
    paint: {
      // A radius in pixels that doubles with each zoom level is constant on the ground.
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        0,
        MAP_MAX_ZOOM,
        ['get', 'maxZoomRadiusPx'],
      ],
      'circle-color': color.brand,
      'circle-opacity': 0.12,
      'circle-stroke-color': color.brand,
      'circle-stroke-opacity': 0.3,
      'circle-stroke-width': 1,
    },
  },
  {
    id: 'halo',
    type: 'circle',
    paint: {
      'circle-radius': 17,
      'circle-color': color.brand,
      'circle-opacity': 0.4,
      'circle-blur': 0.7,
    },
  },
  {
    id: 'dot',
    type: 'circle',
    paint: {
      'circle-radius': 7,
      'circle-color': color.brand,
      'circle-stroke-color': color.surface,
      'circle-stroke-width': 3,
    },
  },
];

function buildLocationSource(fix: LocationFix): ShapeSource {
  return {
    id: 'location',
    data: {
      type: 'Feature',
      properties: {
        maxZoomRadiusPx:
          fix.accuracyM / getMetersPerPixel(MAP_MAX_ZOOM, fix.lat),
      },
      geometry: {type: 'Point', coordinates: toPosition(fix)},
    },
    layers: LAYERS,
    beforeId: SHAPE_ANCHORS.location,
  };
}

/** The location dot. It needs GPS only while the map is the topmost screen. */
export function useLocationShapes(): ShapeSource[] {
  const {fix} = useLocation(useIsFocused());
  return useMemo(() => (fix ? [buildLocationSource(fix)] : []), [fix]);
}

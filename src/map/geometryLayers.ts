import {color} from '@/constants/color';
import type {ShapeLayer} from '@/platform/MapView';

const LINE_LAYOUT = {'line-cap': 'round', 'line-join': 'round'} as const;

/** Draws lines and translucent polygons. The white casing keeps them visible over any WMS layer. */
export function buildGeometryLayers(geometryColor: string): ShapeLayer[] {
  return [
    {
      id: 'fill',
      type: 'fill',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: {'fill-color': geometryColor, 'fill-opacity': 0.16},
    },
    {
      id: 'casing',
      type: 'line',
      layout: LINE_LAYOUT,
      paint: {'line-color': color.surface, 'line-width': 5},
    },
    {
      id: 'outline',
      type: 'line',
      layout: LINE_LAYOUT,
      paint: {'line-color': geometryColor, 'line-width': 3},
    },
  ];
}

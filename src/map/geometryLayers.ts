import type {ShapeLayer} from '@/platform/MapView';

/** Draws lines, and polygons with an outline and a translucent fill. */
export function buildGeometryLayers(geometryColor: string): ShapeLayer[] {
  return [
    {
      id: 'fill',
      type: 'fill',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: {'fill-color': geometryColor, 'fill-opacity': 0.16},
    },
    {
      id: 'line',
      type: 'line',
      layout: {'line-cap': 'round', 'line-join': 'round'},
      paint: {'line-color': geometryColor, 'line-width': 3},
    },
  ];
}

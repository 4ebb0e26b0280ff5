import {type LatLon, toPosition} from '@okolica/core/geo/geometry';
import type {Measurement} from '@okolica/core/measure/measurement';
import type {Geometry} from 'geojson';

import {color} from '@/constants/color';
import {SHAPE_ANCHORS} from '@/map/anchors';
import {buildGeometryLayers} from '@/map/geometryLayers';
import type {ShapeSource} from '@/platform/MapView';

function listGeometries(
  vertices: LatLon[],
  measurement: Measurement,
): Geometry[] {
  const positions = vertices.map(toPosition);
  const points = positions.map((coordinates): Geometry => ({
    type: 'Point',
    coordinates,
  }));
  if (measurement.status !== 'incomplete') {
    return [measurement.geometry, ...points];
  }
  // An area of two vertices shows its first edge.
  return positions.length === 2
    ? [{type: 'LineString', coordinates: positions}, ...points]
    : points;
}

export function buildMeasurementShape(
  vertices: LatLon[],
  measurement: Measurement,
): ShapeSource {
  const shapeColor =
    measurement.status === 'selfIntersecting' ? color.danger : color.brand;

  return {
    id: 'measurement',
    beforeId: SHAPE_ANCHORS.selection,
    data: {
      type: 'FeatureCollection',
      features: listGeometries(vertices, measurement).map(geometry => ({
        type: 'Feature',
        geometry,
        properties: {},
      })),
    },
    layers: [
      ...buildGeometryLayers(shapeColor),
      {
        id: 'vertices',
        type: 'circle',
        filter: ['==', ['geometry-type'], 'Point'],
        paint: {
          'circle-radius': 5.5,
          'circle-color': color.surface,
          'circle-stroke-width': 3,
          'circle-stroke-color': shapeColor,
        },
      },
    ],
  };
}

import {expandBounds, getBounds} from '@okolica/core/geo/bounds';
import {toPosition} from '@okolica/core/geo/geometry';
import type {MeasuredGeometry} from '@okolica/core/measure/measurement';
import type {Place} from '@okolica/core/places/place';

import {color} from '@/constants/color';
import type {CameraTarget, ShapeSource} from '@/platform/MapView';

import {SHAPE_ANCHORS} from './anchors';
import {buildGeometryLayers} from './geometryLayers';

const PLACE_ZOOM = 16;
const MIN_GEOMETRY_VIEW_SIZE_M = 100;
const MARKER_SCALE = 0.85;
const SELECTED_MARKER_SCALE = 1.15;

function buildMarkers(
  places: Place[],
  scale: number,
): Pick<ShapeSource, 'data' | 'layers'> {
  return {
    data: {
      type: 'FeatureCollection',
      features: places.map(place => ({
        type: 'Feature',
        geometry: {type: 'Point', coordinates: toPosition(place)},
        properties: {placeId: place.id, image: `place-${place.category}`},
      })),
    },
    layers: [
      {
        id: 'icon',
        type: 'symbol',
        layout: {
          'icon-image': ['get', 'image'],
          'icon-size': scale,
          'icon-anchor': 'bottom',
          'icon-allow-overlap': true,
        },
      },
    ],
  };
}

export function buildPlaceMarkerShape(places: Place[]): ShapeSource {
  return {
    id: 'place-markers',
    beforeId: SHAPE_ANCHORS.places,
    ...buildMarkers(places, MARKER_SCALE),
  };
}

/** A larger marker that covers the ordinary one, so that a selection does not rebuild all markers. */
export function buildSelectedPlaceShape(place: Place): ShapeSource {
  return {
    id: 'selected-place',
    beforeId: SHAPE_ANCHORS.selection,
    ...buildMarkers([place], SELECTED_MARKER_SCALE),
  };
}

export function buildPlaceGeometryShape(
  geometries: MeasuredGeometry[],
): ShapeSource {
  return {
    id: 'place-geometries',
    beforeId: SHAPE_ANCHORS.places,
    data: {
      type: 'FeatureCollection',
      features: geometries.map(geometry => ({
        type: 'Feature',
        geometry,
        properties: {},
      })),
    },
    layers: buildGeometryLayers(color.place),
  };
}

export function getGeometryTarget(geometry: MeasuredGeometry): CameraTarget {
  return {bounds: expandBounds(getBounds(geometry), MIN_GEOMETRY_VIEW_SIZE_M)};
}

export function getPlaceTarget({
  lat,
  lon,
  geometry,
}: Pick<Place, 'lat' | 'lon' | 'geometry'>): CameraTarget {
  return geometry
    ? getGeometryTarget(geometry)
    : {center: {lat, lon}, zoom: PLACE_ZOOM};
}

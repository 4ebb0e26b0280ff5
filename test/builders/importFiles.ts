import type {Feature, GeoJsonProperties, Geometry, Polygon} from 'geojson';

export const PLOT_ID = '149901_1.0007.1234/5';

/** Lies in `buildSquare()` and in Borowin. */
export const ADDRESS_CSV = 'street,house_number,lat,lon\nMakowa,19,52.1,21\n';

export function buildSquare(
  lon = 21,
  lat = 52.1,
  radiusDegrees = 0.015625,
): Polygon {
  const [west, east] = [lon - radiusDegrees, lon + radiusDegrees];
  const [south, north] = [lat - radiusDegrees, lat + radiusDegrees];
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

export function buildFeature(
  properties: GeoJsonProperties = {id: PLOT_ID},
  geometry: Geometry | null = buildSquare(),
): Feature<Geometry | null> {
  return {type: 'Feature', properties, geometry};
}

export function buildGeoJson(...features: Feature<Geometry | null>[]): string {
  return JSON.stringify({type: 'FeatureCollection', features});
}

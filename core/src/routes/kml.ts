import {XMLBuilder} from 'fast-xml-parser';

import type {RoutePoint} from './route';

/** A LineString needs two coordinates. */
export const MIN_KML_POINT_COUNT = 2;

/** Control characters, lone surrogates and noncharacters, which XML 1.0 cannot hold even when escaped. */
const NON_XML_CHARACTERS = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

function formatCoordinates({lon, lat, alt}: RoutePoint): string {
  return `${lon.toFixed(7)},${lat.toFixed(7)},${alt ?? 0}`;
}

/** A KML 2.2 document with all `points` in one LineString. */
export function buildKml(routeName: string, points: RoutePoint[]): string {
  if (points.length < MIN_KML_POINT_COUNT) {
    throw new RangeError(
      `points has length ${points.length}; a LineString needs at least ${MIN_KML_POINT_COUNT}.`,
    );
  }
  const name = routeName.replace(NON_XML_CHARACTERS, ' ');

  return new XMLBuilder({format: true, ignoreAttributes: false}).build({
    '?xml': {'@_version': '1.0', '@_encoding': 'UTF-8'},
    kml: {
      '@_xmlns': 'http://www.opengis.net/kml/2.2',
      Document: {
        name,
        Placemark: {
          name,
          LineString: {
            tessellate: 1,
            coordinates: points.map(formatCoordinates).join(' '),
          },
        },
      },
    },
  });
}

import {z} from 'zod';

import {OperatorError} from '../OperatorError';
import type {Dataset, FieldAliases} from './datasets/Dataset';
import type {GeometryField} from './sources/SourceLayer';

const WKT_ALIASES = [
  'WKT',
  'geom WKT',
  'WKT geom',
  'geometry',
  'geometria',
  'geom',
];

function getAxisAliases(axis: string): string[] {
  return [
    axis,
    `współrzędna ${axis}`,
    `wsp ${axis}`,
    `${axis} 92`,
    `${axis} 1992`,
    `${axis} 2000`,
  ];
}

/** The fields that hold the geometry in a layer without a geometry field. */
export const GEOMETRY_ALIASES: Record<Dataset['geometryType'], FieldAliases> = {
  polygon: {geometry: WKT_ALIASES},
  point: {
    lat: [
      'lat',
      'latitude',
      'szerokość geograficzna',
      'szer geogr',
      'szerokość',
    ],
    lon: [
      'lon',
      'lng',
      'long',
      'longitude',
      'długość geograficzna',
      'dł geogr',
      'długość',
    ],
    northing: ['northing'],
    easting: ['easting'],
    x: getAxisAliases('x'),
    y: getAxisAliases('y'),
    geometry: WKT_ALIASES,
  },
};

const COORDINATE_PAIRS = [
  {east: 'lon', north: 'lat', isAxisOrderCertain: true},
  {east: 'easting', north: 'northing', isAxisOrderCertain: true},
  // Surveyors write the northing as X, and GIS programs the easting.
  {east: 'y', north: 'x', isAxisOrderCertain: false},
];

/** Where the rows of a layer have their geometry. */
export interface GeometrySource {
  /** Takes the values of a row by field name, and gives WKT, GeoJSON or hexadecimal WKB. */
  schema: z.ZodType<string>;
  srid?: number;
  isAxisOrderCertain: boolean;
  /** The fields that `schema` takes as the first and second coordinate. */
  pair?: {east: string; north: string};
}

const geometrySchema = z
  .object({geometry: z.string('is empty')})
  .transform(({geometry}) => geometry);

/** Takes the last comma or full stop as the decimal separator. A wrong reading lies outside Poland and is refused. */
const coordinateSchema = z
  .string('is empty')
  .transform(text =>
    text.replace(/[ ']|[.,](?=.*[.,])|°? ?[NE]?$/g, '').replace(',', '.'),
  )
  .refine(
    text => /^[-+]?\d+(\.\d*)?(e\+?\d\d?)?$/i.test(text),
    'is not a decimal number',
  )
  .transform(Number);

function createPointSchema(east: string, north: string): z.ZodType<string> {
  return z
    .object({[north]: coordinateSchema, [east]: coordinateSchema})
    .transform(point => `POINT(${point[east]} ${point[north]})`);
}

/** Prefers the coordinate columns that `--field` names, then the geometry field, then recognised columns. */
export function findGeometrySource(
  {geometryType}: Dataset,
  geometryField: GeometryField | undefined,
  mappedFields: string[],
  overriddenFields: string[],
): GeometrySource {
  const pairs = COORDINATE_PAIRS.filter(
    ({east, north}) =>
      mappedFields.includes(east) && mappedFields.includes(north),
  );
  const overriddenPair = pairs.find(
    ({east, north}) =>
      overriddenFields.includes(east) || overriddenFields.includes(north),
  );

  if (geometryField && !overriddenPair) {
    const {type, srid, isAxisOrderCertain} = geometryField;
    const otherTypes =
      geometryType === 'point' ? /Polygon|Surface|Line/ : /Point|Line/;
    if (otherTypes.test(type)) {
      throw new OperatorError(
        `the geometry type is ${type}, and ${geometryType}s are expected.`,
      );
    }
    return {schema: geometrySchema, srid, isAxisOrderCertain};
  }
  const pair = overriddenPair ?? pairs[0];
  if (pair) {
    const {east, north, isAxisOrderCertain} = pair;
    return {schema: createPointSchema(east, north), isAxisOrderCertain, pair};
  }
  if (mappedFields.includes('geometry')) {
    return {schema: geometrySchema, isAxisOrderCertain: true};
  }
  throw new OperatorError(
    geometryType === 'point'
      ? 'there is no geometry, and no columns are recognised as coordinates. Name them with --field lat=COLUMN --field lon=COLUMN, or as northing and easting.'
      : 'there is no geometry. Export the data with its polygons, or name a WKT column with --field geometry=COLUMN.',
  );
}

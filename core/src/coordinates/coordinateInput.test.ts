import fc from 'fast-check';

import {
  PROPERTY_OPTIONS,
  pointInPoland,
  pointOnEarth,
} from '@test/cases/geodesyCases';

import {getDistanceM} from '../geo/distance';
import {
  convertInput,
  coordinateInputSchema,
  formatInput,
  hasSwappedAxes,
} from './coordinateInput';
import {convertToPair} from './coordinatePair';

describe('coordinateInputSchema', () => {
  it('accepts the limits of WGS84', () => {
    expect(
      coordinateInputSchema.parse({
        format: 'wgs84',
        north: '-90',
        east: '180,0000000',
      }),
    ).toEqual({lat: -90, lon: 180});
  });

  it.each([
    ['wgs84', ' ', '21', 'north', 'required'],
    ['wgs84', '52', 'abc', 'east', 'notANumber'],
    ['wgs84', '52.12345678', '21', 'north', 'tooManyDecimals'],
    ['wgs84', '90.0000001', '21', 'north', 'latitudeRange'],
    ['wgs84', '-91', '21', 'north', 'latitudeRange'],
    ['wgs84', '52', '-180.1', 'east', 'longitudeRange'],
    ['cs92', '52.1', '636947', 'north', 'cs92Range'],
    ['cs92', '472314', '-636947', 'east', 'cs92Range'],
    ['cs92', '5 774 028,12', '636947', 'north', 'cs2000'],
    ['cs92', '472314', '7500000', 'east', 'cs2000'],
  ])(
    'rejects %s "%s" "%s" with the %s error %s',
    (format, north, east, field, message) => {
      const {error} = coordinateInputSchema.safeParse({format, north, east});

      expect(error.issues).toMatchObject([{path: [field], message}]);
    },
  );

  it.each([
    ['wgs84', pointOnEarth],
    ['cs92', pointInPoland],
  ])(
    'reads back any point formatted as %s within 1 cm',
    (format, arbitraryPoint) => {
      fc.assert(
        fc.property(arbitraryPoint, point => {
          const input = formatInput(convertToPair(point, format));

          expect(
            getDistanceM(coordinateInputSchema.parse(input), point),
          ).toBeLessThan(0.01);
        }),
        PROPERTY_OPTIONS,
      );
    },
  );
});

describe('convertInput', () => {
  it('gives the northing as X and the easting as Y', () => {
    expect(
      convertInput({format: 'wgs84', north: '52,1', east: '21'}, 'cs92'),
    ).toEqual({format: 'cs92', north: '472314.64', east: '636947.02'});
  });

  it.each([
    ['an incomplete pair', '52.1', ''],
    ['a point outside Poland', '40.7', '-74'],
  ])('does not convert %s to CS92', (_description, north, east) => {
    expect(convertInput({format: 'wgs84', north, east}, 'cs92')).toBeNull();
  });
});

describe('hasSwappedAxes', () => {
  const area = {
    type: 'Polygon',
    coordinates: [
      [
        [20, 52],
        [22, 52],
        [21, 53],
        [20, 52],
      ],
    ],
  };

  it.each([
    ['wgs84', '21', '52.1', true],
    ['cs92', '636947', '472314', true],
    ['wgs84', '52.1', '21', false],
    ['wgs84', '50', '19', false],
    ['wgs84', '21', '', false],
  ])('for %s "%s" "%s" is %s', (format, north, east, expected) => {
    expect(hasSwappedAxes({format, north, east}, area)).toBe(expected);
  });
});

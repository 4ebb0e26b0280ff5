import fc from 'fast-check';

import {
  PROPERTY_OPTIONS,
  pointInPoland,
  pointOnEarth,
} from '@test/cases/geodesyCases';

import {getDistanceM} from '../geo/distance';
import {convertToPoint} from './coordinatePair';
import {buildShareText, formatCs92, formatWgs84} from './formatPoint';
import {parseCoordinatePair} from './parseCoordinatePair';

it.each([
  '52.125, 21.5',
  '52.125,21.5',
  '52.125 21.5',
  '52,125 21,5',
  '52,125, 21,5',
  '52,125,21,5',
  '52,125; 21,5',
  '52,125\t21,5',
  ' 52.125\r\n21.5\r\n',
  '(52.125, 21.5)',
  '52.125° N, 21.5° E',
  'N 52.125 E 21.5',
  '21.5E 52.125N',
  '52°07\'30.0"N 21°30\'00.0"E',
])('reads %j as WGS84', text => {
  expect(parseCoordinatePair(text)).toEqual({
    format: 'wgs84',
    north: 52.125,
    east: 21.5,
  });
});

it.each([
  '472314 636947',
  '472 314 636 947',
  '472 314,00 636 947,00',
  '472314.00, 636947.00',
  'X: 472314 Y: 636947',
  'y=636947, x=472314',
])('reads %j as CS92', text => {
  expect(parseCoordinatePair(text)).toEqual({
    format: 'cs92',
    north: 472_314,
    east: 636_947,
  });
});

it.each([
  ['one number with a decimal comma', '52,21'],
  ['one number with a grouping space', '150 120'],
  ['commas that allow two readings', '52,1,21'],
  ['three numbers', '52.1 21.0 110.5'],
  ['degrees mixed with metres', '52.1 636947'],
  ['one axis named twice', '52.1N 21.0N'],
  ['an address', 'Łąkowa 1, 3'],
  ['a text above 500 characters', `52.1, 21.0\n${'a'.repeat(500)}`],
])('finds no pair in %s', (_description, text) => {
  expect(parseCoordinatePair(text)).toBeNull();
});

it.each([
  ['WGS84 text', formatWgs84, pointOnEarth, 0.1],
  ['CS92 text', formatCs92, pointInPoland, 0.01],
  ['shared text', point => buildShareText(point, 'Dąb'), pointOnEarth, 0.1],
])(
  'reads back the %s of any point',
  (_description, formatPoint, arbitraryPoint, toleranceM) => {
    fc.assert(
      fc.property(arbitraryPoint, point => {
        const pair = parseCoordinatePair(formatPoint(point));

        expect(getDistanceM(convertToPoint(pair), point)).toBeLessThan(
          toleranceM,
        );
      }),
      PROPERTY_OPTIONS,
    );
  },
);

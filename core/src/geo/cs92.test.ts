import fc from 'fast-check';

import {
  CS92_CASES,
  PROPERTY_OPTIONS,
  pointInPoland,
} from '@test/cases/geodesyCases';

import {fromCs92, toCs92} from './cs92';
import {getDistanceM} from './distance';

it.each(CS92_CASES)('projects $name to CS92 within 1 cm', expected => {
  const {northingX, eastingY} = toCs92(expected);

  expect(
    Math.hypot(northingX - expected.northingX, eastingY - expected.eastingY),
  ).toBeLessThan(0.01);
});

it.each(CS92_CASES)('converts $name from CS92 within 1 cm', expected => {
  expect(getDistanceM(fromCs92(expected), expected)).toBeLessThan(0.01);
});

it('returns any point in Poland within 1 mm after a round trip', () => {
  fc.assert(
    fc.property(pointInPoland, point => {
      expect(getDistanceM(fromCs92(toCs92(point)), point)).toBeLessThan(0.001);
    }),
    PROPERTY_OPTIONS,
  );
});

import fc from 'fast-check';

import {
  LENGTH_CASES,
  PROPERTY_OPTIONS,
  pointInPoland,
} from '@test/cases/geodesyCases';

import {toCs92} from './cs92';
import {getDistanceM} from './distance';

it.each(LENGTH_CASES)(
  'gives the haversine distance of $name',
  ({vertices: [from, to], haversineM}) => {
    expect(getDistanceM(from, to)).toBeCloseTo(haversineM, 2);
  },
);

it('agrees with the planar CS92 distance within 0.5 % across Poland', () => {
  fc.assert(
    fc.property(pointInPoland, pointInPoland, (from, to) => {
      const [start, end] = [toCs92(from), toCs92(to)];
      const planarM = Math.hypot(
        end.northingX - start.northingX,
        end.eastingY - start.eastingY,
      );

      expect(Math.abs(getDistanceM(from, to) - planarM)).toBeLessThanOrEqual(
        planarM * 0.005,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

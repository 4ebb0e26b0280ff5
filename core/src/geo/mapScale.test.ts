import {getMetersPerPixel, getScaleBarLengthM} from './mapScale';

it('gives the ground resolution of 512 px tiles at a latitude', () => {
  expect(getMetersPerPixel(10, 60)).toBeCloseTo(38.22, 2);
});

it.each([
  [4, 2],
  [99, 50],
  [100, 100],
  [1999, 1000],
])('rounds a scale bar of at most %d m to %d m', (maxLengthM, expected) => {
  expect(getScaleBarLengthM(maxLengthM)).toBe(expected);
});

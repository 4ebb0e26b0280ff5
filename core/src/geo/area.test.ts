import {AREA_CASES} from '@test/cases/geodesyCases';

import {getAreaM2} from './area';
import {fromCs92} from './cs92';
import {toPosition} from './geometry';

function buildRing(vertices) {
  return [...vertices, vertices[0]].map(toPosition);
}

function buildCs92Square(offsetM, sideM) {
  return buildRing(
    [
      [0, 0],
      [0, sideM],
      [sideM, sideM],
      [sideM, 0],
    ].map(([northM, eastM]) =>
      fromCs92({
        northingX: 472_000 + offsetM + northM,
        eastingY: 637_000 + offsetM + eastM,
      }),
    ),
  );
}

it.each(AREA_CASES)('measures the $name within 0.2 %', ({vertices, areaM2}) => {
  const polygon = {type: 'Polygon', coordinates: [buildRing(vertices)]};

  expect(Math.abs(getAreaM2(polygon) / areaM2 - 1)).toBeLessThan(0.002);
});

it('gives a positive area for a clockwise ring', () => {
  const coordinates = [buildCs92Square(0, 100).reverse()];

  expect(getAreaM2({type: 'Polygon', coordinates})).toBeCloseTo(10_000);
});

it('subtracts holes', () => {
  const coordinates = [buildCs92Square(0, 100), buildCs92Square(20, 10)];

  expect(getAreaM2({type: 'Polygon', coordinates})).toBeCloseTo(9900);
});

it('adds the parts of a multipolygon', () => {
  const coordinates = [[buildCs92Square(0, 100)], [buildCs92Square(200, 10)]];

  expect(getAreaM2({type: 'MultiPolygon', coordinates})).toBeCloseTo(10_100);
});

it('gives 0 for a polygon without rings', () => {
  expect(getAreaM2({type: 'Polygon', coordinates: []})).toBe(0);
});

it('measures on the sphere outside Poland', () => {
  const ring = buildRing([
    {lat: 0, lon: -60},
    {lat: 0, lon: -59.99},
    {lat: 0.01, lon: -59.99},
    {lat: 0.01, lon: -60},
  ]);
  const sideM = (6_371_008.8 * 0.01 * Math.PI) / 180;

  expect(getAreaM2({type: 'Polygon', coordinates: [ring]})).toBeCloseTo(
    sideM ** 2,
    0,
  );
});

import {expandBounds} from './bounds';
import {getDistanceM} from './distance';

it('grows a single point to the minimum size', () => {
  const [west, south, , north] = expandBounds([21, 52, 21, 52], 100);

  expect(
    getDistanceM({lat: south, lon: west}, {lat: north, lon: west}),
  ).toBeCloseTo(100, 1);
});

it('leaves bounds above the minimum size unchanged', () => {
  expect(expandBounds([21, 52, 21.1, 52.1], 100)).toEqual([21, 52, 21.1, 52.1]);
});

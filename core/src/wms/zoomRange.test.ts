import {getNearestTileZoom, getScalePosition} from './zoomRange';

const RANGE = {minZoom: 14, maxZoom: 16};

it.each([
  [13.49, 'belowMinZoom'],
  [13.5, 'inRange'],
  [16.49, 'inRange'],
  [16.5, 'aboveMaxZoom'],
])(
  'classifies map zoom %d as %s for tile zooms 14 to 16',
  (mapZoom, expected) => {
    expect(getScalePosition(RANGE, mapZoom)).toBe(expected);
  },
);

it('has a layer without limits in range at any zoom', () => {
  expect(getScalePosition({}, 20)).toBe('inRange');
});

it.each([
  [9, 14],
  [15.4, 15],
  [19, 16],
])('finds the tile zoom nearest to map zoom %d', (mapZoom, expected) => {
  expect(getNearestTileZoom(RANGE, mapZoom)).toBe(expected);
});

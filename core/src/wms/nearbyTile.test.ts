import {getNearbyTile} from './nearbyTile';

// At zoom 4 this point is at x = 8.93, y = 5.28.
const POINT = {lat: 52.1, lon: 21};

it.each([
  [0, 8, 5],
  [1, 9, 5],
  [2, 8, 4],
  [3, 9, 4],
  [4, 8, 5],
])('gives index %i the tile %i/%i', (index, x, y) => {
  expect(getNearbyTile(POINT, 4, index)).toEqual({zoom: 4, x, y});
});

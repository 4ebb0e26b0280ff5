import {isRepeatedTap} from './isRepeatedTap';

const VERTICES = [
  {lat: 52.1, lon: 21},
  {lat: 52.1, lon: 21.01},
  {lat: 52.11, lon: 21.01},
];
const FIVE_METERS_FROM_LAST = {lat: 52.110045, lon: 21.01};

it('counts a tap a few pixels from the last vertex as repeated', () => {
  expect(
    isRepeatedTap('length', VERTICES, {point: FIVE_METERS_FROM_LAST, zoom: 15}),
  ).toBe(true);
});

it('accepts the same distance on a map that is zoomed in', () => {
  expect(
    isRepeatedTap('length', VERTICES, {point: FIVE_METERS_FROM_LAST, zoom: 19}),
  ).toBe(false);
});

it('counts a tap on the first vertex of an area as repeated', () => {
  expect(isRepeatedTap('area', VERTICES, {point: VERTICES[0], zoom: 15})).toBe(
    true,
  );
});

it('lets a length return to its first vertex', () => {
  expect(
    isRepeatedTap('length', VERTICES, {point: VERTICES[0], zoom: 15}),
  ).toBe(false);
});

import {getLegendScale} from './legendScale';

it.each([
  ['keeps the size of an image that fits', 300, 348, 1],
  ['shrinks an image that is slightly too wide', 300, 270, 0.9],
  ['keeps the size of an image that would become unreadable', 490, 348, 1],
])('%s', (_title, imageWidth, availableWidth, expectedScale) => {
  expect(getLegendScale(imageWidth, availableWidth)).toBe(expectedScale);
});

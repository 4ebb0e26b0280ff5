import {formatDuration} from './formatDuration';

it.each([
  [0, '00:00:00'],
  [59.9, '00:00:59'],
  [1458, '00:24:18'],
  [3600, '01:00:00'],
  [93_784, '26:03:04'],
])('formats %d s as %s', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});

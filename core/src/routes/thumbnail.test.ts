import {buildStraightTrack} from '@test/builders/routes';

import {buildThumbnailPath} from './thumbnail';

it('draws north up, centred in the square', () => {
  expect(buildThumbnailPath(buildStraightTrack(5))).toBe(
    'M50 100L50 75L50 50L50 25L50 0',
  );
});

it('keeps the proportions that the track has on the ground', () => {
  const squareCorners = [
    {lat: 60, lon: 21},
    {lat: 60, lon: 21.02},
    {lat: 60.01, lon: 21.02},
  ];

  expect(buildThumbnailPath(squareCorners)).toBe('M0 100L100 100L100 0');
});

it('draws no line between segments', () => {
  const points = buildStraightTrack(5);
  points[3].isSegmentStart = true;

  expect(buildThumbnailPath(points)).toBe('M50 100L50 75L50 50M50 25L50 0');
});

it('stays short for the longest route', () => {
  expect(buildThumbnailPath(buildStraightTrack(20_000)).length).toBeLessThan(
    500,
  );
});

it('is empty for a single point', () => {
  expect(buildThumbnailPath(buildStraightTrack(1))).toBe('');
});

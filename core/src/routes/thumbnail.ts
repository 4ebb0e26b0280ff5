import {expandBounds, getBoundsCenter} from '../geo/bounds';
import type {RoutePoint} from './route';
import {getTrackBounds, splitIntoSegments} from './track';

/** The side of the square that a thumbnail path fits. */
export const THUMBNAIL_SIZE = 100;

const SAMPLE_COUNT = 60;
const MIN_EXTENT_M = 20;

/** Every `stride`-th point of `segment`, and its last one. */
function sampleSegment(segment: RoutePoint[], stride: number): RoutePoint[] {
  return segment.filter(
    (_point, index) => index % stride === 0 || index === segment.length - 1,
  );
}

/** SVG path data of the track, north up, with one subpath per segment. */
export function buildThumbnailPath(points: RoutePoint[]): string {
  if (points.length < 2) {
    return '';
  }
  const stride = Math.ceil(points.length / SAMPLE_COUNT);
  const segments = splitIntoSegments(points).map(segment =>
    sampleSegment(segment, stride),
  );

  const bounds = expandBounds(getTrackBounds(segments.flat()), MIN_EXTENT_M);
  const [west, south, east, north] = bounds;
  const center = getBoundsCenter(bounds);
  const lonFactor = Math.cos((center.lat * Math.PI) / 180);
  const scale =
    THUMBNAIL_SIZE / Math.max((east - west) * lonFactor, north - south);

  function formatPoint({lat, lon}: RoutePoint): string {
    const x = THUMBNAIL_SIZE / 2 + (lon - center.lon) * lonFactor * scale;
    const y = THUMBNAIL_SIZE / 2 - (lat - center.lat) * scale;
    return `${Math.round(x)} ${Math.round(y)}`;
  }

  return segments
    .map(segment => `M${segment.map(formatPoint).join('L')}`)
    .join('');
}

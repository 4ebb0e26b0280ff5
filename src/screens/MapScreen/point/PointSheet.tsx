import type {LatLon} from '@okolica/core/geo/geometry';

export function PointSheet(_props: {point: LatLon}) {
  return null;
}

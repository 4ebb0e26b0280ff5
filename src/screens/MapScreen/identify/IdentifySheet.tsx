import type {LatLon} from '@okolica/core/geo/geometry';

export function IdentifySheet(_props: {point: LatLon}) {
  return null;
}

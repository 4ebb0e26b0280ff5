import type {LatLon} from '@okolica/core/geo/geometry';

export function useAddVertex(): (point: LatLon) => void {
  return () => {};
}

import type {ShapeSource} from '@/platform/MapView';

export function useMeasurementShapes(): ShapeSource[] {
  return [];
}

import type {ShapeSource} from '@/platform/MapView';

export function useLocationShapes(): ShapeSource[] {
  return [];
}

import type {ShapeSource} from '@/platform/MapView';

export function usePlaceShapes(): ShapeSource[] {
  return [];
}

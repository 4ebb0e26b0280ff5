import type {ShapeSource} from '@/platform/MapView';

export function useSearchResultShapes(): ShapeSource[] {
  return [];
}

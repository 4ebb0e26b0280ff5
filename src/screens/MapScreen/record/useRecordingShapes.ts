import type {ShapeSource} from '@/platform/MapView';

export function useRecordingShapes(): ShapeSource[] {
  return [];
}

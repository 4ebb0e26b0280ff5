import type {MapViewProps} from '@/platform/MapView';

export function useLayerOverlays(): Pick<
  MapViewProps,
  'overlays' | 'onTileError'
> {
  return {};
}

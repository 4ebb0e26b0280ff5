import {useStore} from 'jotai';
import {useEffect, useMemo} from 'react';

import {viewportAtom} from '@/atoms/mapAtoms';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {getOverlayAnchorId} from '@/map/anchors';
import type {MapViewProps, RasterOverlay} from '@/platform/MapView';
import type {EnabledLayer} from '@/services/layers/createLayerServices';

/** A layer without a source keeps its slot, so that its failure moves no other overlay. */
function buildOverlays(enabledLayers: EnabledLayer[]): RasterOverlay[] {
  return [...enabledLayers]
    .reverse()
    .flatMap(({source, opacity}, slotIndex) =>
      source
        ? {...source, opacity, beforeId: getOverlayAnchorId(slotIndex)}
        : [],
    );
}

/** Connects the home map to the layer services. */
export function useLayerOverlays(): Pick<
  MapViewProps,
  'overlays' | 'onTileError'
> {
  const {layers} = useServices();
  const store = useStore();
  const enabledLayers = useObservable(layers.enabledLayers);
  const overlays = useMemo(() => buildOverlays(enabledLayers), [enabledLayers]);

  useEffect(() => {
    const forwardViewport = () => layers.setViewport(store.get(viewportAtom));
    forwardViewport();
    return store.sub(viewportAtom, forwardViewport);
  }, [layers, store]);

  return {overlays, onTileError: layers.reportTileError};
}

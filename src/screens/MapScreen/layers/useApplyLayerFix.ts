import {useStore} from 'jotai';
import {match} from 'ts-pattern';

import {isLayersSheetExpandedAtom} from '@/atoms/layersSheetAtoms';
import {viewportAtom} from '@/atoms/mapAtoms';
import {useMapActions} from '@/hooks/useMapActions';
import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {usePlatform} from '@/platform/PlatformContext';
import {getDefaultOpacity} from '@/services/layers/createLayerChoices';
import {getFocusPoint} from '@/services/layers/focusPoint';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {getNearestTileZoom} from '@okolica/core/wms/zoomRange';

import type {LayerFix} from './statusDisplay';

export function useApplyLayerFix() {
  const {choices, retryLayer} = useServices().layers;
  const {boundary} = usePlatform().municipality;
  const store = useStore();
  const {moveCamera} = useMapActions();
  const writeStorage = useStorageWrite();

  function zoomIntoRange(layer: WmsLayer): void {
    const viewport = store.get(viewportAtom);
    if (viewport) {
      store.set(isLayersSheetExpandedAtom, false);
      moveCamera({
        center: getFocusPoint(viewport.center, boundary),
        zoom: getNearestTileZoom(layer, viewport.zoom),
      });
    }
  }

  return (layer: WmsLayer, fix: LayerFix): void => {
    match(fix)
      .with('zoomIn', 'zoomOut', () => zoomIntoRange(layer))
      .with('restoreOpacity', () =>
        writeStorage(() => choices.setOpacity(layer, getDefaultOpacity(layer))),
      )
      .with('moveToTop', () => writeStorage(() => choices.moveToTop(layer)))
      .with('retry', () => retryLayer(layer.id))
      .exhaustive();
  };
}

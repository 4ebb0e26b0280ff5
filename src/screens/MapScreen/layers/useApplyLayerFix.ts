import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {match} from 'ts-pattern';

import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {getDefaultOpacity} from '@/services/layers/createLayerChoices';

import type {LayerFix} from './statusDisplay';
import {useZoomIntoRange} from './useZoomIntoRange';

export function useApplyLayerFix() {
  const {choices, retryLayer} = useServices().layers;
  const zoomIntoRange = useZoomIntoRange();
  const runStorageWrite = useStorageWrite();

  return (layer: WmsLayer, fix: LayerFix): void => {
    match(fix)
      .with('zoomIn', 'zoomOut', () => zoomIntoRange(layer))
      .with('restoreOpacity', () =>
        runStorageWrite(() =>
          choices.setOpacity(layer, getDefaultOpacity(layer)),
        ),
      )
      .with('moveToTop', () => runStorageWrite(() => choices.moveToTop(layer)))
      .with('retry', () => retryLayer(layer.id))
      .exhaustive();
  };
}

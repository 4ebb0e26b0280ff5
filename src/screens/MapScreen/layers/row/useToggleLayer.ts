import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {useStore} from 'jotai';
import {useTranslation} from 'react-i18next';

import {layersTabAtom, retainedLayerIdsAtom} from '@/atoms/layersSheetAtoms';
import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {useToast} from '@/hooks/useToast';
import {OVERLAY_SLOT_COUNT} from '@/map/anchors';

/** On the "On the map" tab a toggled layer keeps its row and its position. */
export function useToggleLayer() {
  const {t} = useTranslation();
  const {choices, enabledLayers} = useServices().layers;
  const store = useStore();
  const showToast = useToast();
  const runStorageWrite = useStorageWrite();

  return (layer: WmsLayer, isEnabled: boolean): void => {
    if (!isEnabled) {
      store.set(retainedLayerIdsAtom, layerIds => [...layerIds, layer.id]);
      runStorageWrite(() => choices.setEnabled(layer, false));
    } else if (enabledLayers.get().length >= OVERLAY_SLOT_COUNT) {
      showToast(t('layers.limitReached', {limit: OVERLAY_SLOT_COUNT}), 'error');
    } else if (store.get(layersTabAtom) === 'onMap') {
      runStorageWrite(() => choices.setEnabled(layer, true));
    } else {
      runStorageWrite(() => choices.addLayer(layer));
    }
  };
}

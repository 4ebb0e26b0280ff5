import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {useMemo} from 'react';

import {isInView} from '@/services/layers/layerStatus';

import {useEnabledLayers} from './useEnabledLayers';

/** The enabled layers that are in scale and not transparent, failing ones included. Localised, topmost first. */
export function useLayersInView(): WmsLayer[] {
  const enabledLayers = useEnabledLayers();

  return useMemo(
    () =>
      enabledLayers
        .filter(({status}) => isInView(status))
        .map(({layer}) => layer),
    [enabledLayers],
  );
}

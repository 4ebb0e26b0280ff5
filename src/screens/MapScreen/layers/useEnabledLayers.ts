import {localizeLayer} from '@okolica/core/wms/localizeLayer';
import {useMemo} from 'react';

import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {useSetting} from '@/hooks/useSetting';
import type {EnabledLayer} from '@/services/layers/createLayerServices';

/** Localised, topmost first. Changes on every step of an opacity drag, so list rows must not use it. */
export function useEnabledLayers(): EnabledLayer[] {
  const enabledLayers = useObservable(useServices().layers.enabledLayers);
  const language = useSetting('language');

  return useMemo(
    () =>
      enabledLayers.map(enabledLayer => ({
        ...enabledLayer,
        layer: localizeLayer(enabledLayer.layer, language),
      })),
    [enabledLayers, language],
  );
}

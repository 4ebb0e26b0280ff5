import {localizeLayer} from '@okolica/core/wms/localizeLayer';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {useMemo} from 'react';

import {useObservableSelector} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {useSetting} from '@/hooks/useSetting';

/** Localised. `undefined` while the phone has no copy of the catalogue. */
export function useCatalogueLayers(): WmsLayer[] | undefined {
  const layers = useObservableSelector(
    useServices().layers.catalogue,
    ({copy}) => copy?.layers,
  );
  const language = useSetting('language');

  return useMemo(
    () => layers?.map(layer => localizeLayer(layer, language)),
    [layers, language],
  );
}

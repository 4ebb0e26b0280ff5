import {isQueryableLayer} from '@okolica/core/wms/wmsLayer';

import {useLayersInView} from '../layers/useLayersInView';

export function useCanIdentify(): boolean {
  return useLayersInView().some(isQueryableLayer);
}

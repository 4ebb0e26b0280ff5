import {isInView} from '@/services/layers/layerStatus';

import {useEnabledLayers} from './useEnabledLayers';

/** The credits of the layers that the map draws. */
export function useLayerAttributions(): string[] {
  return useEnabledLayers()
    .filter(({source, status}) => source && isInView(status))
    .flatMap(({layer}) => layer.attribution ?? []);
}

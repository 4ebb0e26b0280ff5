import type {LatLon} from '@okolica/core/geo/geometry';
import {isRepeatedTap} from '@okolica/core/measure/isRepeatedTap';
import {useStore} from 'jotai';

import {viewportAtom} from '@/atoms/mapAtoms';
import {MAP_MAX_ZOOM} from '@/platform/MapView';

import {measureModeAtom, verticesAtom} from './measureAtoms';

export function useAddVertex(): (point: LatLon) => void {
  const store = useStore();

  return point => {
    const vertices = store.get(verticesAtom);
    const zoom = store.get(viewportAtom)?.zoom ?? MAP_MAX_ZOOM;
    if (!isRepeatedTap(store.get(measureModeAtom), vertices, {point, zoom})) {
      store.set(verticesAtom, [...vertices, point]);
    }
  };
}

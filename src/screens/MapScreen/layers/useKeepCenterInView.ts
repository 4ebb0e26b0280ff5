import {useStore} from 'jotai';
import {useEffect, useState} from 'react';

import {layersTabAtom} from '@/atoms/layersSheetAtoms';
import {
  cameraTargetAtom,
  isFollowingLocationAtom,
  viewportAtom,
} from '@/atoms/mapAtoms';

/**
 * The Layers sheet covers the centre of the map, so that point becomes the camera target when it opens.
 * The sheet and the legend keep the target by setting `mapSheetAtom` directly, so closing restores the view.
 */
export function useKeepCenterInView(): void {
  const store = useStore();
  const [isReturningFromLegend] = useState(store.get(layersTabAtom) !== null);

  useEffect(() => {
    const viewport = store.get(viewportAtom);
    if (!isReturningFromLegend && !store.get(isFollowingLocationAtom)) {
      store.set(
        cameraTargetAtom,
        viewport ? {center: viewport.center} : 'municipality',
      );
    }
  }, [isReturningFromLegend, store]);
}

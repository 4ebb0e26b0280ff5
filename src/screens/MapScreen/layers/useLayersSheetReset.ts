import {useStore} from 'jotai';
import {useEffect} from 'react';

import {resetLayersSheetAtom} from '@/atoms/layersSheetAtoms';
import {mapSheetAtom} from '@/atoms/mapAtoms';

/** On unmount, resets the Layers sheet unless the user is moving between it and a legend. */
export function useLayersSheetReset(): void {
  const store = useStore();

  useEffect(
    () => () => {
      const nextSheetType = store.get(mapSheetAtom)?.type;
      if (nextSheetType !== 'layers' && nextSheetType !== 'legend') {
        store.set(resetLayersSheetAtom);
      }
    },
    [store],
  );
}

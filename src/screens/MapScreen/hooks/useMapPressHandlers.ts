import type {LatLon} from '@okolica/core/geo/geometry';
import {useAtomValue} from 'jotai';

import {mapSheetAtom} from '@/atoms/mapAtoms';
import {useMapActions} from '@/hooks/useMapActions';

import {useCanIdentify} from '../identify/useCanIdentify';
import {useAddVertex} from '../measure/useAddVertex';

export function useMapPressHandlers() {
  const sheetType = useAtomValue(mapSheetAtom)?.type;
  const {openSheet, closeSheet} = useMapActions();
  const addVertex = useAddVertex();
  const canIdentify = useCanIdentify();

  function handlePress(point: LatLon) {
    if (sheetType === 'measure') {
      addVertex(point);
    } else if (sheetType === 'record') {
      // A stray tap during a walk must not hide the recording controls.
    } else if (canIdentify) {
      openSheet({type: 'identify', point}, {center: point});
    } else {
      closeSheet();
    }
  }

  function handleLongPress(point: LatLon) {
    if (sheetType !== 'measure') {
      openSheet({type: 'point', point}, {center: point});
    }
  }

  return {handlePress, handleLongPress};
}

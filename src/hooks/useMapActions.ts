import {useStore} from 'jotai';
import {useMemo} from 'react';

import {
  type MapSheetState,
  cameraTargetAtom,
  isFollowingLocationAtom,
  mapSheetAtom,
} from '@/atoms/mapAtoms';
import type {CameraTarget} from '@/platform/MapView';

import {useStackNavigation} from './useStackNavigation';

/** Commands for the home map, usable from any screen. */
export function useMapActions() {
  const store = useStore();
  const navigation = useStackNavigation();

  return useMemo(() => {
    /** Also stops following the location dot. `null` leaves the camera to the user. */
    function moveCamera(target: CameraTarget | 'municipality' | null): void {
      store.set(isFollowingLocationAtom, false);
      store.set(cameraTargetAtom, target);
    }

    /** Without `target` the camera stays where it is. */
    function openSheet(sheet: MapSheetState, target?: CameraTarget): void {
      store.set(mapSheetAtom, sheet);
      if (target) {
        moveCamera(target);
      } else {
        store.set(cameraTargetAtom, null);
      }
    }

    function closeSheet(): void {
      store.set(mapSheetAtom, null);
      store.set(cameraTargetAtom, null);
    }

    /** Returns from a stack screen to the map and opens `sheet` there. */
    function showOnMap(sheet: MapSheetState, target?: CameraTarget): void {
      openSheet(sheet, target);
      navigation.popTo('Map');
    }

    return {moveCamera, openSheet, closeSheet, showOnMap};
  }, [navigation, store]);
}

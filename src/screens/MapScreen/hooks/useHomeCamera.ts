import {getBounds} from '@okolica/core/geo/bounds';
import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {cameraTargetAtom} from '@/atoms/mapAtoms';
import type {MapCamera} from '@/platform/MapView';
import {usePlatform} from '@/platform/PlatformContext';

import {useMapLayout} from './useMapLayout';

const MARGIN = 20;

/** A camera that keeps the current target in the part of the map that nothing covers. */
export function useHomeCamera(): MapCamera | null {
  const {municipality} = usePlatform();
  const target = useAtomValue(cameraTargetAtom);
  const {topInset, bottomInset, uncoveredHeight} = useMapLayout();
  // Under another screen the map is detached from the window and has no size to fit a target into.
  const canMove = useIsFocused() && uncoveredHeight > 3 * MARGIN;

  return useMemo(() => {
    if (!target || !canMove) {
      return null;
    }
    return {
      target:
        target === 'municipality'
          ? {bounds: getBounds(municipality.boundary)}
          : target,
      padding: {
        top: topInset + MARGIN,
        right: MARGIN,
        bottom: bottomInset + MARGIN,
        left: MARGIN,
      },
    };
  }, [target, canMove, municipality, topInset, bottomInset]);
}

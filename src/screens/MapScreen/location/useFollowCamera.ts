import {expandBounds} from '@okolica/core/geo/bounds';
import {useAtomValue, useStore} from 'jotai';
import {useEffect} from 'react';

import {
  cameraTargetAtom,
  isFollowingLocationAtom,
  viewportAtom,
} from '@/atoms/mapAtoms';
import type {LocationFix} from '@/platform/Geolocation';
import type {CameraTarget} from '@/platform/MapView';

const STREET_ZOOM = 16;

/** A larger accuracy circle does not fit a phone at `STREET_ZOOM`. */
const MAX_STREET_ACCURACY_M = 100;

function getCameraTarget(
  {lat, lon, accuracyM}: LocationFix,
  currentZoom: number,
): CameraTarget {
  return accuracyM > MAX_STREET_ACCURACY_M
    ? {bounds: expandBounds([lon, lat, lon, lat], 2 * accuracyM)}
    : {center: {lat, lon}, zoom: Math.max(currentZoom, STREET_ZOOM)};
}

/** Moves the camera to each `fix` while the map follows the location. */
export function useFollowCamera(fix: LocationFix | null): void {
  const store = useStore();
  const isFollowing = useAtomValue(isFollowingLocationAtom);

  useEffect(() => {
    if (isFollowing && fix) {
      const currentZoom = store.get(viewportAtom)?.zoom ?? STREET_ZOOM;
      store.set(cameraTargetAtom, getCameraTarget(fix, currentZoom));
    }
  }, [fix, isFollowing, store]);
}

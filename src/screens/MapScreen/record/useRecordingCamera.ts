import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {isFollowingLocationAtom} from '@/atoms/mapAtoms';
import {useMapActions} from '@/hooks/useMapActions';
import {getTrackTarget} from '@/map/routeShapes';
import type {Recording} from '@/services/routes/Recording';

/** Follows the location while recording, and shows the whole track during a pause. */
export function useRecordingCamera({route, chunks}: Recording): void {
  const {moveCamera} = useMapActions();
  const setIsFollowing = useSetAtom(isFollowingLocationAtom);
  const isPaused = route.status === 'Paused';
  const hasPoints = route.pointCount > 0;

  useEffect(() => {
    setIsFollowing(!isPaused);
  }, [isPaused, setIsFollowing]);

  useEffect(() => {
    if (isPaused && hasPoints) {
      moveCamera(getTrackTarget(chunks.flat()));
    }
  }, [chunks, hasPoints, isPaused, moveCamera]);
}

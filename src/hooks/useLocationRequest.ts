import type {LatLon} from '@okolica/core/geo/geometry';
import {useEffect, useEffectEvent, useState} from 'react';

import {useLocation} from './useLocation';
import {useServices} from './useServices';

/** A coarser fix would put a pin in another street. */
const MAX_ACCURACY_M = 100;

/** The user may have walked away from an older fix. */
const MAX_FIX_AGE_MS = 5000;

/** Runs GPS from `start` until the first accurate fix, which goes to `onLocated`. */
export function useLocationRequest(
  isInitiallyPending: boolean,
  onLocated: (point: LatLon) => void,
) {
  const {location} = useServices();
  const [isPending, setIsPending] = useState(isInitiallyPending);
  const {fix} = useLocation(isPending);
  const deliverPoint = useEffectEvent(onLocated);

  useEffect(() => {
    if (
      isPending &&
      fix &&
      fix.accuracyM <= MAX_ACCURACY_M &&
      Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS
    ) {
      setIsPending(false);
      deliverPoint({lat: fix.lat, lon: fix.lon});
    }
  }, [isPending, fix]);

  return {
    isPending,
    start: () => {
      setIsPending(true);
      void location.requestPermission();
    },
    cancel: () => setIsPending(false),
  };
}

import {useEffect} from 'react';

import type {LocationState} from '@/services/location/LocationState';

import {useObservable} from './useObservable';
import {useServices} from './useServices';

/** Keeps GPS running while `isActive` and permitted. It never prompts: `location.requestPermission` does. */
export function useLocation(isActive: boolean): LocationState {
  const {location} = useServices();

  useEffect(
    () => (isActive ? location.acquireWatch('foreground') : undefined),
    [isActive, location],
  );

  return useObservable(location.state);
}

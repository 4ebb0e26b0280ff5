import {usePlatform} from '@/platform/PlatformContext';

import {useObservable} from './useObservable';

export function useIsOnline(): boolean {
  return useObservable(usePlatform().isOnline);
}

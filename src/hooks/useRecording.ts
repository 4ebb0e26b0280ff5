import type {Recording} from '@/services/routes/Recording';

import {useObservable} from './useObservable';
import {useServices} from './useServices';

/** The route that is Recording or Paused, or `null`. */
export function useRecording(): Recording | null {
  return useObservable(useServices().routes.recorder.recording);
}

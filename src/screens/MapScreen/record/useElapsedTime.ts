import {useEffect, useReducer} from 'react';

import {type Recording, getElapsedMs} from '@/services/routes/Recording';
import {formatDuration} from '@/utils/formatDuration';

/** The formatted duration of `recording`. The timer only triggers a render; the value comes from timestamps. */
export function useElapsedTime(recording: Recording): string {
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  const elapsedMs = getElapsedMs(recording);

  useEffect(() => {
    if (!recording.openSegment) {
      return undefined;
    }
    const timer = setTimeout(forceRender, 1000 - (elapsedMs % 1000));
    return () => clearTimeout(timer);
  });

  return formatDuration(elapsedMs / 1000);
}

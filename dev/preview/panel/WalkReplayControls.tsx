import {useEffect, useState} from 'react';

import {BOROWIN_WALK} from '../../borowinWalk';
import {locationState} from '../platform/locationState';

const STEP_INTERVAL_MS = 1000;

/** The walk continues while the app is in the background or killed, as its user would. */
export function WalkReplayControls() {
  const [stepIndex, setStepIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    locationState.position.set(BOROWIN_WALK[stepIndex] ?? null);
    const timer = setTimeout(() => {
      const nextIndex = (stepIndex + 1) % BOROWIN_WALK.length;
      setStepIndex(nextIndex);
      setIsPlaying(nextIndex > 0);
    }, STEP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, stepIndex]);

  return (
    <div className="buttons">
      <button onClick={() => setIsPlaying(!isPlaying)}>
        {isPlaying ? 'Pause the track' : 'Replay a Borowin track'}
      </button>
      <button disabled={stepIndex === 0} onClick={() => setStepIndex(0)}>
        Rewind
      </button>
    </div>
  );
}

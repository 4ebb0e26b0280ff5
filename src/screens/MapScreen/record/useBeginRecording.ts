import {useState} from 'react';

import {useLocationProblem} from '@/hooks/useLocationProblem';
import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {usePlatform} from '@/platform/PlatformContext';
import {canReceivePreciseFixes} from '@/services/location/LocationState';

/** Requests the permissions that recording needs, then runs `command`. After a refusal the location notice says why. */
export function useBeginRecording(command: () => void) {
  const {backgroundTask} = usePlatform();
  const {location, settings} = useServices();
  const runStorageWrite = useStorageWrite();
  const isBlocked = useLocationProblem()?.needsSystemSettings ?? false;
  const [isPending, setIsPending] = useState(false);

  async function requestPermissionsAndRun(): Promise<void> {
    if (!canReceivePreciseFixes(await location.requestPermission())) {
      return;
    }
    if (settings.get().backgroundTracking) {
      await backgroundTask.requestPermission();
    }
    runStorageWrite(command);
  }

  function beginRecording(): void {
    setIsPending(true);
    void requestPermissionsAndRun().finally(() => setIsPending(false));
  }

  return {beginRecording, isPending, isBlocked};
}

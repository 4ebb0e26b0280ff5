import {useMemo} from 'react';

import {useRecording} from '@/hooks/useRecording';
import {buildEndpointSource, getChunkSources} from '@/map/routeShapes';
import type {ShapeSource} from '@/platform/MapView';

export function useRecordingShapes(): ShapeSource[] {
  const chunks = useRecording()?.chunks ?? [];
  const startPoint = chunks[0]?.[0];
  const startSources = useMemo(
    () => (startPoint ? [buildEndpointSource('route-start', startPoint)] : []),
    [startPoint],
  );

  return getChunkSources(chunks).concat(startSources);
}

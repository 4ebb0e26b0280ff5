import {useRecording} from '@/hooks/useRecording';

import {ActiveRouteSheet} from './ActiveRouteSheet';
import {NewRouteSheet} from './NewRouteSheet';
import {PointLimitSheet} from './PointLimitSheet';

export function RecordSheet() {
  const recording = useRecording();

  return (
    <>
      {recording ? (
        <ActiveRouteSheet recording={recording} />
      ) : (
        <NewRouteSheet />
      )}
      <PointLimitSheet />
    </>
  );
}

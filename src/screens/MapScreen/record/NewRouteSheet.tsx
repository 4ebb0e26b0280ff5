import {useSetAtom} from 'jotai';
import Play from 'lucide-react-native/icons/play';
import Satellite from 'lucide-react-native/icons/satellite';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {isFollowingLocationAtom} from '@/atoms/mapAtoms';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useMapActions} from '@/hooks/useMapActions';
import {useServices} from '@/hooks/useServices';
import {useSetting} from '@/hooks/useSetting';

import {MapSheet} from '../components/MapSheet';
import {SheetHeader} from '../components/SheetHeader';
import {FirstRecordingSheet} from './FirstRecordingSheet';
import {SignalNotice} from './SignalNotice';
import {useBeginRecording} from './useBeginRecording';
import {useGpsSignal} from './useGpsSignal';

export function NewRouteSheet() {
  const {t} = useTranslation();
  const {recorder} = useServices().routes;
  const {closeSheet} = useMapActions();
  const {beginRecording, isPending, isBlocked} = useBeginRecording(
    recorder.startRoute,
  );
  const signal = useGpsSignal();
  const hasSeenWarning = useSetting('batteryWarningSeen');
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const setIsFollowing = useSetAtom(isFollowingLocationAtom);
  const hasStartedFollowing = useRef(false);

  useEffect(() => {
    if (signal.isUsable && !hasStartedFollowing.current) {
      hasStartedFollowing.current = true;
      setIsFollowing(true);
    }
  }, [signal.isUsable, setIsFollowing]);

  return (
    <>
      <MapSheet
        onClose={closeSheet}
        header={
          <SheetHeader
            title={t('routes.record.title')}
            subtitle={t('routes.record.subtitle')}
            onClose={closeSheet}
          />
        }
        footer={
          <Button
            icon={Play}
            label={t('routes.record.start')}
            isBusy={isPending}
            isDisabled={isBlocked}
            onPress={
              hasSeenWarning ? beginRecording : () => setIsWarningOpen(true)
            }
          />
        }>
        {signal.isUsable ? (
          <Notice
            tone="success"
            icon={Satellite}
            text={t('routes.notice.ready', {accuracy: signal.accuracyText})}
          />
        ) : (
          <SignalNotice />
        )}
      </MapSheet>
      {isWarningOpen && (
        <FirstRecordingSheet
          onContinue={beginRecording}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}

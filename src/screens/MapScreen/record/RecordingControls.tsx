import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {useMapActions} from '@/hooks/useMapActions';
import {useServices} from '@/hooks/useServices';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import type {Recording} from '@/services/routes/Recording';

import {useBeginRecording} from './useBeginRecording';

export function RecordingControls({route}: Pick<Recording, 'route'>) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {recorder} = useServices().routes;
  const {closeSheet} = useMapActions();
  const {beginRecording, isPending, isBlocked} = useBeginRecording(
    recorder.resumeRoute,
  );
  const runStorageWrite = useStorageWrite();

  function handleStop() {
    if (runStorageWrite(recorder.finishRoute)) {
      closeSheet();
      navigation.navigate('RouteDetail', {routeId: route.id});
    }
  }

  return (
    <ButtonRow>
      {route.status === 'Paused' ? (
        <Button
          icon={Play}
          label={t('routes.record.resume')}
          isBusy={isPending}
          isDisabled={isBlocked}
          onPress={beginRecording}
        />
      ) : (
        <Button
          variant="secondary"
          icon={Pause}
          label={t('routes.record.pause')}
          onPress={recorder.pauseRoute}
        />
      )}
      <Button
        variant={route.status === 'Paused' ? 'secondary' : 'primary'}
        icon={Square}
        label={t('routes.record.stop')}
        onPress={handleStop}
      />
    </ButtonRow>
  );
}

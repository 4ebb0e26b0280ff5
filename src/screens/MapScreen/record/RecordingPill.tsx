import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pause from 'lucide-react-native/icons/pause';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/Chip';
import {useFormatters} from '@/hooks/useFormatters';
import {useMapActions} from '@/hooks/useMapActions';
import {useRecording} from '@/hooks/useRecording';
import type {Recording} from '@/services/routes/Recording';

import {PointLimitSheet} from './PointLimitSheet';
import {useElapsedTime} from './useElapsedTime';

/** Leads back to the active route, and reports its automatic stop. */
export function RecordingPill() {
  const recording = useRecording();

  return recording ? (
    <ActiveRoutePill recording={recording} />
  ) : (
    <PointLimitSheet />
  );
}

function ActiveRoutePill({recording}: {recording: Recording}) {
  const {t} = useTranslation();
  const {formatLength} = useFormatters();
  const {openSheet} = useMapActions();
  const elapsedTime = useElapsedTime(recording);
  const {route, interruption} = recording;
  const isPaused = route.status === 'Paused';
  const status = isPaused
    ? t('routes.status.paused')
    : t('routes.status.recording');

  return (
    <Chip
      variant="floating"
      icon={isPaused ? Pause : CircleDot}
      iconColorName={isPaused ? 'warning' : 'danger'}
      label={
        interruption === 'appKilled'
          ? t('routes.status.recovered')
          : `${status} · ${elapsedTime} · ${formatLength(route.distanceM)}`
      }
      onPress={() => openSheet({type: 'record'})}
    />
  );
}

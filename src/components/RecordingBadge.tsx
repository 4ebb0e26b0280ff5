import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pause from 'lucide-react-native/icons/pause';
import {useTranslation} from 'react-i18next';

import {Badge} from './Badge';

export function RecordingBadge({isPaused}: {isPaused: boolean}) {
  const {t} = useTranslation();

  return isPaused ? (
    <Badge tone="warning" icon={Pause} label={t('routes.status.paused')} />
  ) : (
    <Badge
      tone="danger"
      icon={CircleDot}
      label={t('routes.status.recording')}
    />
  );
}

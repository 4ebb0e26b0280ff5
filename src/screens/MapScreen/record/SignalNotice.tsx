import Satellite from 'lucide-react-native/icons/satellite';
import {useTranslation} from 'react-i18next';

import {LocationStatusNotice} from '@/components/LocationStatusNotice';
import {Notice} from '@/components/Notice';

import {useGpsSignal} from './useGpsSignal';

/** Says why no point can be recorded at the moment. */
export function SignalNotice() {
  const {t} = useTranslation();

  return useGpsSignal().isWeak ? (
    <Notice
      tone="warning"
      icon={Satellite}
      text={t('routes.notice.weakSignal')}
    />
  ) : (
    <LocationStatusNotice />
  );
}

import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import {useTranslation} from 'react-i18next';

import {useLocationProblem} from '@/hooks/useLocationProblem';
import {useObservableSelector} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';

import {Notice} from './Notice';

interface LocationStatusNoticeProps {
  /** The caller needs a newer or more accurate fix than the current one. */
  isWaiting?: boolean;
}

/** Says why there is no precise fix, with the action that helps. Renders nothing while there is one. */
export function LocationStatusNotice({
  isWaiting = false,
}: LocationStatusNoticeProps) {
  const {t} = useTranslation();
  const {location} = useServices();
  const status = useObservableSelector(location.state, state => state.status);
  const problem = useLocationProblem();

  if (problem) {
    return (
      <Notice
        tone={status === 'notAsked' ? 'brand' : 'warning'}
        icon={LocateOff}
        text={problem.description}
        action={problem.action}
      />
    );
  }
  return isWaiting || status === 'waiting' ? (
    <Notice icon={Satellite} text={t('location.waiting')} />
  ) : null;
}

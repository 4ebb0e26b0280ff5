import {useTranslation} from 'react-i18next';

import {usePlatform} from '@/platform/PlatformContext';
import type {LocationState} from '@/services/location/LocationState';

import {useObservableSelector} from './useObservable';
import {useServices} from './useServices';

interface LocationProblem {
  title: string;
  description: string;
  /** A permission prompt cannot solve the problem. */
  needsSystemSettings: boolean;
  action: {label: string; onPress: () => void};
}

function getProblemType({status, isApproximate}: LocationState) {
  if (status === 'waiting' || status === 'ready') {
    return isApproximate ? 'approximate' : null;
  }
  return status;
}

/** What the user has to change to get a precise location, or `null` when nothing has to change. */
export function useLocationProblem(): LocationProblem | null {
  const {t} = useTranslation();
  const {geolocation, openAppSettings} = usePlatform();
  const {location} = useServices();
  const type = useObservableSelector(location.state, getProblemType);

  if (!type) {
    return null;
  }
  const needsSystemSettings = type !== 'notAsked' && type !== 'denied';

  async function openSettings(): Promise<void> {
    if (type === 'servicesOff') {
      return geolocation.openLocationSettings();
    }
    // Only a request reveals that the user has reset a blocked permission.
    if (
      type !== 'blocked' ||
      (await location.requestPermission()).status === 'blocked'
    ) {
      return openAppSettings();
    }
  }

  return {
    title: t(`location.${type}.title`),
    description: t(`location.${type}.description`),
    needsSystemSettings,
    action: needsSystemSettings
      ? {
          label: t('common.openSystemSettings'),
          onPress: () => void openSettings(),
        }
      : {
          label: t('location.allow'),
          onPress: () => void location.requestPermission(),
        },
  };
}

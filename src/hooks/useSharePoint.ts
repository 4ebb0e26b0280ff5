import {buildShareText} from '@okolica/core/coordinates/formatPoint';
import type {LatLon} from '@okolica/core/geo/geometry';
import {useTranslation} from 'react-i18next';

import {usePlatform} from '@/platform/PlatformContext';

import {useToast} from './useToast';

/** The returned function opens the system share sheet with coordinates and a map link. */
export function useSharePoint() {
  const {t} = useTranslation();
  const {shareSheet} = usePlatform();
  const showToast = useToast();

  return (point: LatLon, name?: string) => {
    shareSheet
      .shareText(buildShareText(point, name))
      .catch(() => showToast(t('common.shareFailed'), 'error'));
  };
}

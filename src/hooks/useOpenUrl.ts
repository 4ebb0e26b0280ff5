import {useTranslation} from 'react-i18next';

import {usePlatform} from '@/platform/PlatformContext';

import {useToast} from './useToast';

export function useOpenUrl() {
  const {t} = useTranslation();
  const {openUrl} = usePlatform();
  const showToast = useToast();

  return (url: string) => {
    openUrl(url).catch(() => showToast(t('common.linkFailed'), 'error'));
  };
}

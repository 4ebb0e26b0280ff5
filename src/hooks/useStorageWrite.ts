import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from './useToast';

/** The returned function runs a storage write, shows a toast if it fails, and returns whether it succeeded. */
export function useStorageWrite() {
  const {t} = useTranslation();
  const showToast = useToast();

  return useCallback(
    (write: () => void): boolean => {
      try {
        write();
        return true;
      } catch {
        showToast(t('common.storageWriteFailed'), 'error');
        return false;
      }
    },
    [showToast, t],
  );
}

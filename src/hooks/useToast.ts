import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {type ToastMessage, toastAtom} from '@/atoms/toastAtom';

export function useToast() {
  const setToast = useSetAtom(toastAtom);
  return useCallback(
    (text: string, kind: ToastMessage['kind'] = 'success') =>
      setToast({text, kind}),
    [setToast],
  );
}

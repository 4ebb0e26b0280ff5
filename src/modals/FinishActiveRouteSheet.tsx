import RouteIcon from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {useToast} from '@/hooks/useToast';

import {ConfirmSheet} from './ConfirmSheet';

interface FinishActiveRouteSheetProps {
  routeName: string;
  onFinished?: () => void;
  onClose: () => void;
}

/** The question when a new route is started while another is active. */
export function FinishActiveRouteSheet({
  routeName,
  onFinished,
  onClose,
}: FinishActiveRouteSheetProps) {
  const {t} = useTranslation();
  const {recorder} = useServices().routes;
  const runStorageWrite = useStorageWrite();
  const showToast = useToast();

  function handleConfirm() {
    onClose();
    if (runStorageWrite(recorder.finishRoute)) {
      showToast(t('routes.saved'));
      onFinished?.();
    }
  }

  return (
    <ConfirmSheet
      icon={RouteIcon}
      title={t('routes.finishActive.title')}
      description={t('routes.finishActive.description', {name: routeName})}
      confirmLabel={t('routes.finishActive.confirm')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

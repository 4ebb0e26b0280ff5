import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useStorageWrite} from '@/hooks/useStorageWrite';
import {useToast} from '@/hooks/useToast';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {Route} from '@okolica/core/routes/route';

interface DeleteRouteSheetProps {
  route: Route;
  onClose: () => void;
}

export function DeleteRouteSheet({route, onClose}: DeleteRouteSheetProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {store} = useServices().routes;
  const runStorageWrite = useStorageWrite();
  const showToast = useToast();

  function handleConfirm() {
    onClose();
    if (runStorageWrite(() => store.removeRecord(route.id))) {
      navigation.goBack();
      showToast(t('routes.delete.done'));
    }
  }

  return (
    <ConfirmSheet
      icon={Trash}
      tone="danger"
      title={t('routes.delete.title')}
      description={t('routes.delete.description', {name: route.name})}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

import type {Route} from '@okolica/core/routes/route';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {ConfirmDeleteSheet} from '@/modals/ConfirmDeleteSheet';

interface DeleteRouteSheetProps {
  route: Route;
  onClose: () => void;
}

export function DeleteRouteSheet({route, onClose}: DeleteRouteSheetProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {store} = useServices().routes;

  return (
    <ConfirmDeleteSheet
      title={t('routes.delete.title')}
      description={t('routes.delete.description', {name: route.name})}
      successText={t('routes.delete.done')}
      onDelete={() => {
        store.removeRecord(route.id);
        navigation.goBack();
      }}
      onClose={onClose}
    />
  );
}

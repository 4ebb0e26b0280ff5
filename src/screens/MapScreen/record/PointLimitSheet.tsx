import {MAX_ROUTE_POINT_COUNT} from '@okolica/core/routes/route';
import {useIsFocused} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '@/hooks/useFormatters';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

/** Reports an automatic stop. It is a sheet because the stop can happen while nobody looks at the phone. */
export function PointLimitSheet() {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const {recorder, store} = useServices().routes;
  const {autoStoppedRouteId} = recorder;
  const routeId = useObservable(autoStoppedRouteId);

  if (!routeId || !isFocused || !store.getRecord(routeId)) {
    return null;
  }
  return (
    <ConfirmSheet
      icon={Flag}
      title={t('routes.pointLimit.title')}
      description={t('routes.pointLimit.description', {
        limit: formatNumber(MAX_ROUTE_POINT_COUNT),
      })}
      confirmLabel={t('routes.pointLimit.show')}
      cancelLabel={t('common.close')}
      onConfirm={() => {
        autoStoppedRouteId.set(null);
        navigation.navigate('RouteDetail', {routeId});
      }}
      onCancel={() => autoStoppedRouteId.set(null)}
    />
  );
}

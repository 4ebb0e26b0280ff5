import {MAX_ROUTE_POINT_COUNT} from '@okolica/core/routes/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {IconButton} from '@/components/IconButton';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {ScreenBody} from '@/components/ScreenBody';
import {useFormatters} from '@/hooks/useFormatters';
import {useObservableSelector} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import type {ScreenProps} from '@/navigation/routeParams';

import {DeleteRouteSheet} from './components/DeleteRouteSheet';
import {ExportFooter} from './components/ExportFooter';
import {RenameRouteSheet} from './components/RenameRouteSheet';
import {RouteMap} from './components/RouteMap';
import {RouteSummary} from './components/RouteSummary';

export function RouteDetailScreen(props: ScreenProps<'RouteDetail'>) {
  const {routeId} = props.route.params;
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {store} = useServices().routes;
  const route = useObservableSelector(store.records, () =>
    store.getRecord(routeId),
  );
  const points = useMemo(
    () => store.readChunks(routeId).flat(),
    [store, routeId],
  );
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  // A deleted route is gone before its screen has closed.
  if (!route) {
    return <Screen title={t('routes.detail.title')} />;
  }
  return (
    <Screen
      title={t('routes.detail.title')}
      headerAction={
        <IconButton
          icon={Trash}
          label={t('routes.delete.action')}
          onPress={() => setOpenSheet('delete')}
        />
      }>
      <ScreenBody>
        {points.length > 0 ? (
          <RouteMap points={points} />
        ) : (
          <EmptyState
            isError
            icon={RouteOff}
            title={t('routes.detail.noPointsTitle')}
            description={t('routes.detail.noPointsDescription')}
          />
        )}
        <RouteSummary route={route} onRename={() => setOpenSheet('rename')} />
        {points.length < route.pointCount && (
          <Notice
            tone="warning"
            icon={TriangleAlert}
            text={t('routes.detail.unreadablePoints')}
          />
        )}
        {route.pointCount >= MAX_ROUTE_POINT_COUNT && (
          <Notice
            text={t('routes.pointLimit.description', {
              limit: formatNumber(MAX_ROUTE_POINT_COUNT),
            })}
          />
        )}
      </ScreenBody>
      <ExportFooter route={route} points={points} />
      {openSheet === 'rename' && (
        <RenameRouteSheet route={route} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <DeleteRouteSheet route={route} onClose={closeSheet} />
      )}
    </Screen>
  );
}

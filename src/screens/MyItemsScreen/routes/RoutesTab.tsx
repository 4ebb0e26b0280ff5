import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScreenFooter} from '@/components/ScreenFooter';
import {useMapActions} from '@/hooks/useMapActions';
import {useObservable} from '@/hooks/useObservable';
import {useRecording} from '@/hooks/useRecording';
import {useServices} from '@/hooks/useServices';
import {FinishActiveRouteSheet} from '@/modals/FinishActiveRouteSheet';
import {listRoutes} from '@/services/routes/listRoutes';

import {RecordList} from '../components/RecordList';
import {RouteRow} from './RouteRow';

export function RoutesTab() {
  const {t} = useTranslation();
  const {store} = useServices().routes;
  const {showOnMap} = useMapActions();
  const storedRoutes = useObservable(store.records);
  const recording = useRecording();
  const routes = useMemo(
    () => listRoutes(storedRoutes, recording),
    [storedRoutes, recording],
  );
  const [isFinishSheetOpen, setIsFinishSheetOpen] = useState(false);

  function openRecordSheet() {
    showOnMap({type: 'record'});
  }

  return (
    <>
      <RecordList
        records={routes}
        unreadableCount={store.unreadableCount}
        emptyState={
          <EmptyState
            icon={RouteIcon}
            title={t('routes.list.emptyTitle')}
            description={t('routes.list.emptyDescription')}
          />
        }
        renderRecord={route => <RouteRow route={route} />}
      />
      <ScreenFooter>
        <Button
          icon={Plus}
          label={t('routes.list.record')}
          onPress={
            recording ? () => setIsFinishSheetOpen(true) : openRecordSheet
          }
        />
      </ScreenFooter>
      {isFinishSheetOpen && recording && (
        <FinishActiveRouteSheet
          routeName={recording.route.name}
          onFinished={openRecordSheet}
          onClose={() => setIsFinishSheetOpen(false)}
        />
      )}
    </>
  );
}

import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ScreenBody} from '@/components/ScreenBody';
import {ScreenFooter} from '@/components/ScreenFooter';
import {UnreadableRecordsNotice} from '@/components/UnreadableRecordsNotice';
import {SCREEN_PADDING} from '@/constants/layout';
import {useMapActions} from '@/hooks/useMapActions';
import {useObservable} from '@/hooks/useObservable';
import {useRecording} from '@/hooks/useRecording';
import {useServices} from '@/hooks/useServices';
import {FinishActiveRouteSheet} from '@/modals/FinishActiveRouteSheet';
import {listRoutes} from '@/services/routes/listRoutes';
import type {Route} from '@okolica/core/routes/route';

import {RouteRow} from './RouteRow';

const CONTENT_STYLE = {paddingHorizontal: SCREEN_PADDING};

const renderRoute: ListRenderItem<Route> = ({item}) => (
  <RouteRow route={item} />
);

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
  const [isQuestionOpen, setIsQuestionOpen] = useState(false);
  const notice = <UnreadableRecordsNotice count={store.unreadableCount} />;

  function openRecordSheet() {
    showOnMap({type: 'record'});
  }

  return (
    <>
      {routes.length > 0 ? (
        <FlashList
          data={routes}
          keyExtractor={route => route.id}
          renderItem={renderRoute}
          ListHeaderComponent={notice}
          contentContainerStyle={CONTENT_STYLE}
        />
      ) : (
        <ScreenBody>
          {notice}
          <EmptyState
            icon={RouteIcon}
            title={t('routes.list.emptyTitle')}
            description={t('routes.list.emptyDescription')}
          />
        </ScreenBody>
      )}
      <ScreenFooter>
        <Button
          icon={Plus}
          label={t('routes.list.record')}
          onPress={recording ? () => setIsQuestionOpen(true) : openRecordSheet}
        />
      </ScreenFooter>
      {isQuestionOpen && recording && (
        <FinishActiveRouteSheet
          routeName={recording.route.name}
          onFinished={openRecordSheet}
          onClose={() => setIsQuestionOpen(false)}
        />
      )}
    </>
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import Layers from 'lucide-react-native/icons/layers';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';

import {SkeletonList} from '@/components/SkeletonList';
import {SCREEN_PADDING} from '@/constants/layout';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';

import {SheetEmptyState} from '../SheetEmptyState';
import {useListContentStyle} from '../useListContentStyle';

/** Fills the Layers sheet while the catalogue is loading, empty or unavailable. */
export function CataloguePlaceholder() {
  const {t} = useTranslation();
  const {catalogue} = useServices().layers;
  const {copy, isFetching} = useObservable(catalogue);
  const isOnline = useIsOnline();
  const contentStyle = useListContentStyle();
  const reloadAction = {
    icon: RefreshCw,
    onPress: () => void catalogue.revalidate(),
  };

  if (isFetching) {
    return (
      <SkeletonArea>
        <SkeletonList rowCount={6} />
      </SkeletonArea>
    );
  }
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      {copy ? (
        <SheetEmptyState
          icon={Layers}
          title={t('layers.catalogue.emptyTitle')}
          description={t('layers.catalogue.emptyDescription')}
          action={{...reloadAction, label: t('layers.catalogue.refresh')}}
        />
      ) : (
        <SheetEmptyState
          isError
          icon={isOnline ? CloudOff : WifiOff}
          title={t('layers.catalogue.failedTitle')}
          description={
            isOnline
              ? t('layers.catalogue.failedDescription')
              : t('layers.catalogue.offlineDescription')
          }
          action={{...reloadAction, label: t('common.retry')}}
        />
      )}
    </ScrollView>
  );
}

const SkeletonArea = styled.View`
  padding: 0 ${SCREEN_PADDING}px;
`;

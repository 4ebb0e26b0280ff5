import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Screen} from '@/components/Screen';
import {SegmentedControl} from '@/components/SegmentedControl';
import {SCREEN_PADDING} from '@/constants/layout';
import type {MyItemsTab, ScreenProps} from '@/navigation/routeParams';

import {PlacesTab} from './places/PlacesTab';
import {ReportsTab} from './reports/ReportsTab';
import {RoutesTab} from './routes/RoutesTab';

const TABS: MyItemsTab[] = ['places', 'routes', 'reports'];

export function MyItemsScreen({navigation, route}: ScreenProps<'MyItems'>) {
  const {t} = useTranslation();
  const activeTab = route.params.tab;

  return (
    <Screen title={t('common.myItems.title')}>
      <TabBar>
        <SegmentedControl
          options={TABS.map(tab => ({
            value: tab,
            label: t(`common.myItems.${tab}`),
          }))}
          value={activeTab}
          onChange={tab => navigation.setParams({tab})}
        />
      </TabBar>
      {activeTab === 'places' && <PlacesTab />}
      {activeTab === 'routes' && <RoutesTab />}
      {activeTab === 'reports' && <ReportsTab />}
    </Screen>
  );
}

const TabBar = styled.View`
  padding: 0 ${SCREEN_PADDING}px 8px;
`;

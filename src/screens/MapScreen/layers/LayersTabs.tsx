import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {
  type LayersTab,
  layersTabAtom,
  selectLayersTabAtom,
} from '@/atoms/layersSheetAtoms';
import {SegmentedControl} from '@/components/SegmentedControl';
import {SCREEN_PADDING} from '@/constants/layout';
import {useObservableSelector} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';

import {OnMapList} from './OnMapList';
import {CatalogueList} from './catalogue/CatalogueList';

export function LayersTabs({catalogueLayers}: {catalogueLayers: WmsLayer[]}) {
  const {t} = useTranslation();
  const enabledCount = useObservableSelector(
    useServices().layers.enabledLayers,
    enabledLayers => enabledLayers.length,
  );
  const tab =
    useAtomValue(layersTabAtom) ?? (enabledCount > 0 ? 'onMap' : 'catalogue');
  const selectTab = useSetAtom(selectLayersTabAtom);

  // Fixes the initial tab, so that enabling the first layer does not switch it.
  useEffect(() => selectTab(tab), [selectTab, tab]);

  function buildOption(value: LayersTab, layerCount: number) {
    return {value, label: `${t(`layers.tabs.${value}`)} · ${layerCount}`};
  }

  return (
    <>
      <TabBar>
        <SegmentedControl
          options={[
            buildOption('onMap', enabledCount),
            buildOption('catalogue', catalogueLayers.length),
          ]}
          value={tab}
          onChange={selectTab}
        />
      </TabBar>
      {tab === 'onMap' ? (
        <OnMapList catalogueLayers={catalogueLayers} />
      ) : (
        <CatalogueList catalogueLayers={catalogueLayers} />
      )}
    </>
  );
}

const TabBar = styled.View`
  padding: 0 ${SCREEN_PADDING}px 4px;
`;

import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useAtom, useStore} from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import {memo, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import styled from 'styled-components/native';

import {
  catalogueFilterAtom,
  isLayersSheetExpandedAtom,
  layersScrollAnchorAtom,
} from '@/atoms/layersSheetAtoms';
import {AppText} from '@/components/AppText';
import {EmptyState} from '@/components/EmptyState';
import {SearchField} from '@/components/SearchField';
import {SCREEN_PADDING} from '@/constants/layout';

import {LayerRow} from '../row/LayerRow';
import {useListContentStyle} from '../useListContentStyle';
import {CachedCopyNotice} from './CachedCopyNotice';
import {
  type CatalogueItem,
  buildCatalogueItems,
  filterLayers,
} from './catalogueItems';

const MAX_FILTER_LENGTH = 100;

function renderItem({item}: {item: CatalogueItem}) {
  return item.type === 'heading' ? (
    <GroupHeading role="heading" variant="captionStrong" colorName="textMuted">
      {item.group}
    </GroupHeading>
  ) : (
    <LayerRow layer={item.layer} />
  );
}

function getItemKey(item: CatalogueItem): string {
  return item.type === 'heading'
    ? `heading/${item.group}`
    : `layer/${item.layer.id}`;
}

/** Memoised, so that a toggle reaches the map without a layout pass of the list. */
export const CatalogueList = memo(function CatalogueList({
  catalogueLayers,
}: {
  catalogueLayers: WmsLayer[];
}) {
  const {t} = useTranslation();
  const store = useStore();
  const [filter, setFilter] = useAtom(catalogueFilterAtom);
  const [initialAnchor] = useState(store.get(layersScrollAnchorAtom));
  const contentStyle = useListContentStyle();
  const listRef = useRef<FlashListRef<CatalogueItem>>(null);
  const items = useMemo(
    () =>
      buildCatalogueItems(
        filterLayers(catalogueLayers, filter),
        t('layers.catalogue.otherGroup'),
      ),
    [catalogueLayers, filter, t],
  );

  /** A new list only estimates the heights of earlier rows, so an absolute offset would not do. */
  function saveScrollAnchor(scrollOffset: number) {
    const list = listRef.current;
    if (list && items.length > 0) {
      const index = list.getFirstVisibleIndex();
      const itemOffset =
        list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
      store.set(layersScrollAnchorAtom, {
        index,
        offset: scrollOffset - itemOffset,
      });
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={item => item.type}
      contentContainerStyle={contentStyle}
      initialScrollIndex={initialAnchor?.index}
      initialScrollIndexParams={{viewOffset: initialAnchor?.offset}}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onScroll={({nativeEvent}) =>
        saveScrollAnchor(nativeEvent.contentOffset.y)
      }
      ListHeaderComponent={
        <>
          <FilterArea>
            <SearchField
              placeholder={t('layers.catalogue.filter')}
              value={filter}
              maxLength={MAX_FILTER_LENGTH}
              onChangeText={setFilter}
              onFocus={() => store.set(isLayersSheetExpandedAtom, true)}
            />
          </FilterArea>
          <CachedCopyNotice />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('layers.catalogue.noMatchTitle')}
          description={t('layers.catalogue.noMatchDescription')}
          action={{
            label: t('layers.catalogue.clearFilter'),
            onPress: () => setFilter(''),
          }}
        />
      }
    />
  );
});

const FilterArea = styled.View`
  padding: 6px ${SCREEN_PADDING}px 0;
`;

const GroupHeading = styled(AppText)`
  padding: 16px ${SCREEN_PADDING}px 0;
`;

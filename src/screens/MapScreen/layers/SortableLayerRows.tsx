import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import Sortable, {
  type SortableGridProps,
  type SortableGridRenderItem,
} from 'react-native-sortables';

import {useServices} from '@/hooks/useServices';
import {useStorageWrite} from '@/hooks/useStorageWrite';

import {LayerRow} from './row/LayerRow';
import {ReorderHandle} from './row/ReorderHandle';

interface SortableLayerRowsProps {
  layers: WmsLayer[];
  /** Scrolled when a row is dragged to its edge. */
  scrollRef: SortableGridProps<WmsLayer>['scrollableRef'];
}

export function SortableLayerRows({layers, scrollRef}: SortableLayerRowsProps) {
  const {t} = useTranslation();
  const {choices} = useServices().layers;
  const runStorageWrite = useStorageWrite();
  // The grid keeps a dropped row where it is, so it is remounted when the move was not saved.
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  const moveLayer = useCallback(
    (fromIndex: number, toIndex: number) => {
      const layer = layers[fromIndex];
      const targetLayer = layers[toIndex];
      if (!layer || !targetLayer || layer === targetLayer) {
        return;
      }
      if (runStorageWrite(() => choices.moveLayer(layer, targetLayer))) {
        AccessibilityInfo.announceForAccessibility(
          t('layers.moved', {
            title: layer.title,
            position: toIndex + 1,
            total: layers.length,
          }),
        );
      } else {
        setFailedMoveCount(count => count + 1);
      }
    },
    [choices, layers, t, runStorageWrite],
  );

  const renderRow = useCallback<SortableGridRenderItem<WmsLayer>>(
    ({item: layer, index}) => (
      <LayerRow
        layer={layer}
        handle={
          <ReorderHandle
            title={layer.title}
            canMoveUp={index > 0}
            canMoveDown={index < layers.length - 1}
            onMove={offset => moveLayer(index, index + offset)}
          />
        }
      />
    ),
    [layers.length, moveLayer],
  );

  return (
    <Sortable.Grid
      key={failedMoveCount}
      data={layers}
      renderItem={renderRow}
      scrollableRef={scrollRef}
      customHandle
      dragActivationDelay={0}
      // With the default offset a fast drag fails before it activates.
      dragActivationFailOffset={200}
      overDrag="vertical"
      activeItemScale={1.02}
      inactiveItemOpacity={0.6}
      enableActiveItemSnap={false}
      onDragEnd={({fromIndex, toIndex}) => moveLayer(fromIndex, toIndex)}
    />
  );
}

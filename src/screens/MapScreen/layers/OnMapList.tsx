import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {useAtomValue, useStore} from 'jotai';
import Layers from 'lucide-react-native/icons/layers';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedRef} from 'react-native-reanimated';

import {
  layersScrollAnchorAtom,
  retainedLayerIdsAtom,
  selectLayersTabAtom,
} from '@/atoms/layersSheetAtoms';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {findLayers} from '@/services/layers/createLayerChoices';

import {SheetEmptyState} from './SheetEmptyState';
import {SortableLayerRows} from './SortableLayerRows';
import {CachedCopyNotice} from './catalogue/CachedCopyNotice';
import {useListContentStyle} from './useListContentStyle';

/** The enabled layers, topmost first. */
export function OnMapList({catalogueLayers}: {catalogueLayers: WmsLayer[]}) {
  const {t} = useTranslation();
  const choices = useObservable(useServices().layers.choices);
  const retainedLayerIds = useAtomValue(retainedLayerIdsAtom);
  const store = useStore();
  const contentStyle = useListContentStyle();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const anchorToRestore = useRef(store.get(layersScrollAnchorAtom));

  const layers = useMemo(() => {
    const listedChoices = choices.filter(
      ({layerId, isEnabled}) => isEnabled || retainedLayerIds.includes(layerId),
    );
    return findLayers(listedChoices, catalogueLayers);
  }, [choices, retainedLayerIds, catalogueLayers]);

  function restoreScrollOffset() {
    if (anchorToRestore.current) {
      scrollRef.current?.scrollTo({
        y: anchorToRestore.current.offset,
        animated: false,
      });
      anchorToRestore.current = null;
    }
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={contentStyle}
      onContentSizeChange={restoreScrollOffset}
      onScroll={({nativeEvent}) =>
        store.set(layersScrollAnchorAtom, {
          index: 0,
          offset: nativeEvent.contentOffset.y,
        })
      }>
      <CachedCopyNotice />
      {layers.length === 0 ? (
        <SheetEmptyState
          icon={Layers}
          title={t('layers.noneEnabled.title')}
          description={t('layers.noneEnabled.description')}
          action={{
            label: t('layers.noneEnabled.action'),
            onPress: () => store.set(selectLayersTabAtom, 'catalogue'),
          }}
        />
      ) : (
        <SortableLayerRows layers={layers} scrollRef={scrollRef} />
      )}
    </Animated.ScrollView>
  );
}

import {useAtom, useSetAtom} from 'jotai';
import {useCallback, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import styled from 'styled-components/native';

import {isLayersSheetExpandedAtom} from '@/atoms/layersSheetAtoms';
import {mapSheetAtom, mapSheetHeightAtom} from '@/atoms/mapAtoms';
import {SCREEN_PADDING} from '@/constants/layout';
import {useServices} from '@/hooks/useServices';

import {
  MapSheetFrame,
  SHEET_HANDLE_HEIGHT,
  SheetHandle,
} from '../components/MapSheetFrame';
import {SheetHeader} from '../components/SheetHeader';
import {LayersTabs} from './LayersTabs';
import {CataloguePlaceholder} from './catalogue/CataloguePlaceholder';
import {useCatalogueLayers} from './useCatalogueLayers';
import {useKeepCenterInView} from './useKeepCenterInView';
import {useLayersSheetHeights} from './useLayersSheetHeights';
import {useLayersSheetReset} from './useLayersSheetReset';

const HEADER_HEIGHT = SHEET_HANDLE_HEIGHT + 48;

/** Unlike `closeSheet` of the map actions, keeps the camera target. */
function useCloseSheet() {
  const setSheet = useSetAtom(mapSheetAtom);
  return useCallback(() => setSheet(null), [setSheet]);
}

export function LayersSheet() {
  const {catalogue} = useServices().layers;
  const catalogueLayers = useCatalogueLayers();
  const closeSheet = useCloseSheet();
  const [isExpanded, setIsExpanded] = useAtom(isLayersSheetExpandedAtom);
  const setSheetHeight = useSetAtom(mapSheetHeightAtom);

  const {halfHeight, fullHeight, expandedTop} = useLayersSheetHeights();
  const height = isExpanded ? fullHeight : halfHeight;
  const snapPoints = useMemo(
    () => [halfHeight, fullHeight],
    [halfHeight, fullHeight],
  );

  // The library sizes content for the highest snap point, which would leave the end of a list off the screen.
  const animatedIndex = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({
    height:
      interpolate(animatedIndex.get(), [0, 1], snapPoints, 'clamp') -
      HEADER_HEIGHT,
  }));

  useKeepCenterInView();
  useLayersSheetReset();
  useEffect(() => setSheetHeight(height), [height, setSheetHeight]);
  useEffect(() => void catalogue.revalidate(), [catalogue]);

  function handleSnapPointChange(index: number) {
    setIsExpanded(index === 1);
    if (index !== 1) {
      Keyboard.dismiss();
    }
  }

  return (
    <MapSheetFrame
      snapPoints={snapPoints}
      index={isExpanded ? 1 : 0}
      animatedIndex={animatedIndex}
      enableDynamicSizing={false}
      // Drags on the content belong to the sliders and the reorder handles.
      enableContentPanningGesture={false}
      handleComponent={DraggableHeader}
      onChange={handleSnapPointChange}
      onClose={closeSheet}>
      <Animated.View style={contentStyle}>
        <KeyboardArea
          behavior="padding"
          keyboardVerticalOffset={expandedTop + HEADER_HEIGHT}>
          {catalogueLayers?.length ? (
            <LayersTabs catalogueLayers={catalogueLayers} />
          ) : (
            <CataloguePlaceholder />
          )}
        </KeyboardArea>
      </Animated.View>
    </MapSheetFrame>
  );
}

function DraggableHeader() {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();

  return (
    <HeaderArea>
      <SheetHandle />
      <SheetHeader title={t('layers.title')} onClose={closeSheet} />
    </HeaderArea>
  );
}

const HeaderArea = styled.View`
  height: ${HEADER_HEIGHT}px;
  padding: 0 ${SCREEN_PADDING}px;
`;

const KeyboardArea = styled.KeyboardAvoidingView`
  flex: 1;
`;

import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import {useSetAtom} from 'jotai';
import {type Ref, useEffect} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {mapSheetHeightAtom} from '@/atoms/mapAtoms';
import {color} from '@/constants/color';
import {floatingShadow, radius} from '@/constants/layout';
import {useBackButton} from '@/hooks/useBackButton';

export const SHEET_HANDLE_HEIGHT = 20;

const ANIMATION_CONFIGS = {duration: 250};

interface MapSheetFrameProps extends BottomSheetProps {
  ref?: Ref<BottomSheet>;
  /** Called after a swipe down and for the Android back button. */
  onClose: () => void;
}

/** The surface and the gestures of a sheet over the map. Its user writes `mapSheetHeightAtom`. */
export function MapSheetFrame(sheetProps: MapSheetFrameProps) {
  const insets = useSafeAreaInsets();
  const setSheetHeight = useSetAtom(mapSheetHeightAtom);

  useBackButton(sheetProps.onClose);
  useEffect(() => () => setSheetHeight(0), [setSheetHeight]);

  return (
    <BottomSheet
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIGS}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enablePanDownToClose
      topInset={insets.top}
      {...sheetProps}
    />
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps) {
  return <Surface pointerEvents="none" style={[style, floatingShadow]} />;
}

export function SheetHandle() {
  return (
    <HandleArea testID="sheet-handle">
      <HandleBar />
    </HandleArea>
  );
}

const Surface = styled.View`
  border-top-left-radius: ${radius.sheet}px;
  border-top-right-radius: ${radius.sheet}px;
  background-color: ${color.surface};
`;

const HandleArea = styled.View`
  height: ${SHEET_HANDLE_HEIGHT}px;
  align-items: center;
  justify-content: center;
`;

const HandleBar = styled.View`
  width: 36px;
  height: 4px;
  border-radius: ${radius.pill}px;
  background-color: ${color.inputBorder};
`;

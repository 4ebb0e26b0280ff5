import {BottomSheetView} from '@gorhom/bottom-sheet';
import {useSetAtom} from 'jotai';
import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView} from 'react-native-gesture-handler';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {mapSheetHeightAtom} from '@/atoms/mapAtoms';
import {Column} from '@/components/Stack';
import {SCREEN_PADDING} from '@/constants/layout';

import {MapSheetFrame, SHEET_HANDLE_HEIGHT} from './MapSheetFrame';

const MAX_HEIGHT_RATIO = 0.66;
const CONTENT_STYLE = {gap: 12, paddingHorizontal: SCREEN_PADDING};

interface MapSheetProps {
  header: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
}

/** A sheet as tall as its content. Above two thirds of the window, the content scrolls between header and footer. */
export function MapSheet({
  header,
  footer,
  onClose,
  children,
}: PropsWithChildren<MapSheetProps>) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const setSheetHeight = useSetAtom(mapSheetHeightAtom);

  return (
    <MapSheetFrame onClose={onClose}>
      <BottomSheetView>
        <Column
          $gap={12}
          style={{
            maxHeight: frame.height * MAX_HEIGHT_RATIO,
            paddingBottom: insets.bottom + 12,
          }}
          onLayout={event =>
            setSheetHeight(
              event.nativeEvent.layout.height + SHEET_HANDLE_HEIGHT,
            )
          }>
          <Section>{header}</Section>
          <ScrollView bounces={false} contentContainerStyle={CONTENT_STYLE}>
            {children}
          </ScrollView>
          {footer && <Section>{footer}</Section>}
        </Column>
      </BottomSheetView>
    </MapSheetFrame>
  );
}

const Section = styled.View`
  padding: 0 ${SCREEN_PADDING}px;
`;

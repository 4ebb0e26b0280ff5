import type {PropsWithChildren, ReactNode} from 'react';
import {Modal, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {KeyboardSafeArea} from '@/components/KeyboardSafeArea';
import {color} from '@/constants/color';
import {SCREEN_PADDING, radius} from '@/constants/layout';

interface ModalSheetProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Stays visible while the content scrolls. */
  footer: ReactNode;
  onClose: () => void;
}

const CONTENT_STYLE = {gap: 12, padding: SCREEN_PADDING, paddingTop: 24};

/** A bottom sheet that blocks the screen under it. It is open while it is mounted. */
export function ModalSheet({
  label,
  footer,
  onClose,
  children,
}: PropsWithChildren<ModalSheetProps>) {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}>
      <Backdrop onAccessibilityEscape={onClose}>
        <KeyboardSafeArea>
          <DismissArea
            accessible={false}
            tabIndex={-1}
            style={{minHeight: insets.top + SCREEN_PADDING}}
            onPress={onClose}
          />
          <Panel
            style={{
              marginBottom: -insets.bottom,
              paddingBottom: insets.bottom,
            }}>
            <ScrollView
              bounces={false}
              contentContainerStyle={CONTENT_STYLE}
              keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
            <Footer>{footer}</Footer>
          </Panel>
        </KeyboardSafeArea>
      </Backdrop>
    </Modal>
  );
}

const Backdrop = styled.View`
  flex: 1;
  background-color: ${color.backdrop};
`;

const DismissArea = styled.Pressable`
  flex: 1;
`;

const Panel = styled.View`
  flex-shrink: 1;
  border-top-left-radius: ${radius.sheet}px;
  border-top-right-radius: ${radius.sheet}px;
  background-color: ${color.surface};
`;

const Footer = styled.View`
  padding: 0 ${SCREEN_PADDING}px 12px;
`;

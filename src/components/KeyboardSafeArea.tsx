import type {PropsWithChildren} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

/**
 * Fills the window and keeps its children above the home indicator or the keyboard, whichever is higher.
 * An edge-to-edge Android window is not resized for the keyboard, so both platforms use padding.
 */
export function KeyboardSafeArea({children}: PropsWithChildren) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardArea behavior="padding" keyboardVerticalOffset={-insets.bottom}>
      <Content style={{paddingBottom: insets.bottom}}>{children}</Content>
    </KeyboardArea>
  );
}

const KeyboardArea = styled.KeyboardAvoidingView`
  flex: 1;
`;

const Content = styled.View`
  flex: 1;
`;

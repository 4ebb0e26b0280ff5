import type {Ref} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';

import {SCREEN_PADDING} from '@/constants/layout';

const CONTENT_STYLE = {
  flexGrow: 1,
  gap: 20,
  paddingHorizontal: SCREEN_PADDING,
  paddingBottom: SCREEN_PADDING,
};

/** The scrolling content of a `Screen`, with one gap between its sections. */
export function ScreenBody(props: ScrollViewProps & {ref?: Ref<ScrollView>}) {
  return (
    <ScrollView
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

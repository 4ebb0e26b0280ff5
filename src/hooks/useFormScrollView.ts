import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {Keyboard, type ScrollView, TextInput} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** A screen's header and footer, and the line of an error under the field. */
const RESERVED_HEIGHT = 170;

/** The ref of a form's `ScreenBody`. Scrolls the focused field above the keyboard, which iOS does not do. */
export function useFormScrollView() {
  const scrollViewRef = useRef<ScrollView>(null);
  const offset = useSafeAreaInsets().top + RESERVED_HEIGHT;

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        const input = TextInput.State.currentlyFocusedInput();
        if (input) {
          scrollViewRef.current?.scrollResponderScrollNativeHandleToKeyboard(
            input,
            offset,
            true,
          );
        }
      });
      return () => subscription.remove();
    }, [offset]),
  );

  return scrollViewRef;
}

import {type PropsWithChildren, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

/** The insets of a 390 × 844 phone with a notch, and of a small phone with a home button. */
const NOTCH_INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const HOME_BUTTON_INSETS = {top: 20, right: 0, bottom: 0, left: 0};

export function FakeSafeAreaProvider({children}: PropsWithChildren) {
  const {width, height} = useWindowDimensions();
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext
        value={height > 750 ? NOTCH_INSETS : HOME_BUTTON_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

import type {PropsWithChildren} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FakeSafeAreaProvider} from '@test/fakes/FakeSafeAreaProvider';

/** A phone's safe-area insets, with its clock and home indicator drawn over the app. */
export function PhoneSafeAreaProvider({children}: PropsWithChildren) {
  return (
    <FakeSafeAreaProvider>
      {children}
      <SystemBars />
    </FakeSafeAreaProvider>
  );
}

function SystemBars() {
  const insets = useSafeAreaInsets();

  return (
    <div className="system-bars" aria-hidden>
      <time style={{height: insets.top}}>9:41</time>
      {insets.bottom > 0 && <hr />}
    </div>
  );
}

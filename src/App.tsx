import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {Toast} from '@/components/Toast';
import {RootNavigator} from '@/navigation/RootNavigator';
import type {Platform} from '@/platform/Platform';
import {PlatformContext} from '@/platform/PlatformContext';
import {CrashScreen} from '@/screens/CrashScreen/CrashScreen';

import {StateProviders} from './StateProviders';

export function App({platform}: {platform: Platform}) {
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <platform.SafeAreaProvider>
          <StatusBar barStyle="dark-content" />
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <StateProviders>
              <RootNavigator />
              <Toast />
            </StateProviders>
          </ErrorBoundary>
        </platform.SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

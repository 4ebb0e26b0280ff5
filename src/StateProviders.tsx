import {
  QueryClient,
  QueryClientProvider,
  focusManager,
  onlineManager,
} from '@tanstack/react-query';
import {Provider as AtomProvider} from 'jotai';
import {type PropsWithChildren, useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';

import {ServicesContext} from '@/hooks/useServices';
import type {Platform} from '@/platform/Platform';
import {usePlatform} from '@/platform/PlatformContext';
import {createServices, startServices} from '@/services/createServices';

function createQueryClient({isOnline, isForeground}: Platform): QueryClient {
  onlineManager.setOnline(isOnline.get());
  onlineManager.setEventListener(isOnline.subscribe);
  focusManager.setFocused(isForeground.get());
  focusManager.setEventListener(isForeground.subscribe);

  // A failure is shown at once, with a retry action.
  return new QueryClient({defaultOptions: {queries: {retry: false}}});
}

/** Owns all state in memory, so mounting it again restarts the app from storage. */
export function StateProviders({children}: PropsWithChildren) {
  const platform = usePlatform();
  const [services] = useState(() => createServices(platform));
  const [queryClient] = useState(() => createQueryClient(platform));

  useEffect(() => startServices(services), [services]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={queryClient}>
          <AtomProvider>{children}</AtomProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

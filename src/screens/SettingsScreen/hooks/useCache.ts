import {useQuery} from '@tanstack/react-query';

import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {usePlatform} from '@/platform/PlatformContext';

/** The cached catalogue, search index and WMS tiles. */
export function useCache() {
  const {cacheStorage, tileCache} = usePlatform();
  const {layers, search} = useServices();
  const indexBytes = useObservable(search.indexManifest)?.sizeBytes ?? 0;
  const {data: storeBytes, refetch: refreshSize} = useQuery({
    queryKey: ['cacheSize'],
    queryFn: async () =>
      cacheStorage.getSizeBytes() + (await tileCache.getSizeBytes()),
    networkMode: 'always',
  });

  async function clearCache(): Promise<void> {
    layers.clearCache();
    search.clearCache();
    cacheStorage.compact();
    await tileCache.clear();
    await refreshSize();
  }

  return {
    sizeBytes: storeBytes === undefined ? undefined : storeBytes + indexBytes,
    clearCache,
  };
}

import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {useQueries} from '@tanstack/react-query';
import {Image, type ImageSize} from 'react-native';

/** React Native's image loader has no timeout on Android. */
const TIMEOUT_MS = 10_000;

/** `width` and `height` are in points. */
export interface LegendImageSource extends ImageSize {
  uri: string;
}

/** Also puts the image into the cache that `<Image>` reads. */
function fetchImageSize(url: string): Promise<ImageSize> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<ImageSize>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`${url} did not load within ${TIMEOUT_MS} ms.`)),
      TIMEOUT_MS,
    );
    Image.getSize(
      url,
      (width, height) => resolve({width, height}),
      () => reject(new Error(`${url} did not return an image.`)),
    );
  }).finally(() => clearTimeout(timer));
}

export function useLegendImages({
  legendUrl,
  additionalLegendUrls = [],
  legendPixelRatio = 1,
}: WmsLayer) {
  const urls = new Set([
    ...(legendUrl ? [legendUrl] : []),
    ...additionalLegendUrls,
  ]);
  const queries = useQueries({
    queries: [...urls].map(url => ({
      queryKey: ['legendImage', url],
      queryFn: () => fetchImageSize(url),
      select: ({width, height}: ImageSize): LegendImageSource => ({
        uri: url,
        width: width / legendPixelRatio,
        height: height / legendPixelRatio,
      }),
      staleTime: Infinity,
      // The phone's image cache may hold the legend.
      networkMode: 'offlineFirst' as const,
    })),
  });
  const failedQueries = queries.filter(query => query.isError);

  return {
    images: queries.flatMap(query => query.data ?? []),
    isAbsent: urls.size === 0,
    isLoading: queries.some(query => query.isPending),
    hasFailed: failedQueries.length > 0,
    retry: () => failedQueries.forEach(query => void query.refetch()),
  };
}

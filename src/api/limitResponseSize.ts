import {type AxiosAdapter, AxiosError} from 'axios';

/** Enforces `maxContentLength`, which axios ignores with XMLHttpRequest, by aborting the download. */
export function limitResponseSize(adapter: AxiosAdapter): AxiosAdapter {
  return config =>
    new Promise((resolve, reject) => {
      const {maxContentLength = Infinity, signal, onDownloadProgress} = config;
      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      signal?.addEventListener?.('abort', abortRequest);

      adapter({
        ...config,
        signal: controller.signal,
        onDownloadProgress(progress) {
          if (
            Math.max(progress.loaded, progress.total ?? 0) > maxContentLength
          ) {
            const message = `The response exceeds maxContentLength (${maxContentLength} bytes).`;
            reject(
              new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config),
            );
            abortRequest();
          }
          onDownloadProgress?.(progress);
        },
      })
        .finally(() => {
          signal?.removeEventListener?.('abort', abortRequest);
        })
        .then(resolve, reject);
    });
}

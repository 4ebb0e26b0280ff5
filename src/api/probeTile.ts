import {hasImageSignature} from '@okolica/core/wms/imageSignature';
import {AxiosError, type AxiosInstance, isAxiosError} from 'axios';

export type ProbeResult = 'image' | 'error' | 'timeout';

/** Requests one tile outside MapLibre, which reports neither a loaded tile nor an HTTP 404. */
export async function probeTile(
  apiClient: AxiosInstance,
  tileUrl: string,
  signal: AbortSignal,
): Promise<ProbeResult> {
  try {
    const response = await apiClient.get<ArrayBuffer>(tileUrl, {
      headers: {Accept: '*/*', 'Cache-Control': 'no-cache'},
      responseType: 'arraybuffer',
      signal,
    });
    return hasImageSignature(new Uint8Array(response.data)) ? 'image' : 'error';
  } catch (error) {
    return isAxiosError(error) && error.code === AxiosError.ECONNABORTED
      ? 'timeout'
      : 'error';
  }
}

import type {Language} from '@okolica/core/language';
import axios, {type AxiosInstance} from 'axios';

import type {Platform} from '@/platform/Platform';

import {limitResponseSize} from './limitResponseSize';

const DEFAULT_TIMEOUT_MS = 8000;
const DEFAULT_MAX_RESPONSE_BYTES = 5_000_000;

/** A relative URL goes to the municipality's server, an absolute one to a WMS service. Callers validate each response. */
export function createApiClient(
  platform: Platform,
  getLanguage: () => Language,
): AxiosInstance {
  const client = axios.create({
    adapter: limitResponseSize(platform.httpAdapter),
    baseURL: platform.apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    maxContentLength: DEFAULT_MAX_RESPONSE_BYTES,
  });
  client.interceptors.request.use(config => {
    config.headers.set('Accept-Language', getLanguage());
    return config;
  });
  return client;
}

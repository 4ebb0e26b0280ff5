import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import type {Observable} from '@/utils/observable';

export interface FakeRequest {
  method: string;
  url: URL;
  headers: InternalAxiosRequestConfig['headers'];
  body: unknown;
}

export type FakeResponse =
  | {status?: number; data?: unknown; headers?: Record<string, string>}
  | 'networkError'
  | 'hang';

type RequestHandler = (
  request: FakeRequest,
) => FakeResponse | Promise<FakeResponse>;

/** An axios adapter that answers from handlers. It honours timeouts, cancellation and the offline state. */
export class FakeHttp {
  /** Every request that left the device. */
  readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, RequestHandler>();

  constructor(private readonly isOnline: Observable<boolean>) {}

  /** Replaces the handler of `pathname`. A path without a handler gets a 404. */
  setHandler(pathname: string, handler: RequestHandler): void {
    this.handlers.set(pathname, handler);
  }

  adapter: AxiosAdapter = config => {
    let timer: ReturnType<typeof setTimeout>;
    const interruption = new Promise<never>((_resolve, reject) => {
      if (config.timeout) {
        timer = setTimeout(
          () =>
            reject(new AxiosError('Timeout', AxiosError.ECONNABORTED, config)),
          config.timeout,
        );
      }
      config.signal?.addEventListener?.('abort', () =>
        reject(new CanceledError()),
      );
    });
    return Promise.race([this.sendRequest(config), interruption]).finally(() =>
      clearTimeout(timer),
    );
  };

  private async getResponse(
    config: InternalAxiosRequestConfig,
  ): Promise<FakeResponse> {
    if (!this.isOnline.get()) {
      return 'networkError';
    }
    const request: FakeRequest = {
      method: config.method?.toUpperCase() ?? 'GET',
      url: new URL(axios.getUri(config)),
      headers: config.headers,
      body: config.data,
    };
    this.requests.push(request);
    return this.handlers.get(request.url.pathname)?.(request) ?? {status: 404};
  }

  private async sendRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const fakeResponse = await this.getResponse(config);
    if (fakeResponse === 'hang') {
      return new Promise(() => {});
    }
    if (fakeResponse === 'networkError') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = {
      status: 200,
      statusText: '',
      data: '',
      headers: {},
      ...fakeResponse,
      config,
    };
    if (config.validateStatus && !config.validateStatus(response.status)) {
      throw new AxiosError(
        `Status ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
    return response;
  }
}

import {once} from 'node:events';
import http, {
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {z} from 'zod';

import {FAULT_HANDLERS} from './faultHandlers';
import {
  type Endpoint,
  FAULTS_PATH,
  type Fault,
  NO_FAULTS,
  endpointSchema,
  faultSchema,
} from './faults';

const ENDPOINTS_BY_PATH = new Map<string, Endpoint>([
  ['/catalogue', 'catalogue'],
  ['/search', 'search'],
  ['/search/index', 'searchIndex'],
  ['/reports', 'reports'],
]);

/** The preview has another origin. A phone needs none of these, so the server does not send them. */
const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', '*'],
  ['Access-Control-Allow-Headers', '*'],
  ['Access-Control-Expose-Headers', '*'],
]);

const faultChangesSchema = z.partialRecord(endpointSchema, faultSchema);

interface LoggedRequest {
  endpoint: Endpoint | undefined;
  method: string | undefined;
  url: URL;
  headers: IncomingHttpHeaders;
}

/** A reverse proxy on loopback that makes each endpoint of the server misbehave on demand. */
export class FaultInjectionProxy {
  /** Every request since the last `reset`, preflights aside. */
  readonly requests: LoggedRequest[] = [];
  private faults = NO_FAULTS;
  private readonly server = http.createServer((request, response) =>
    this.handleRequest(request, response),
  );

  private constructor(private readonly serverUrl: string) {}

  static async start({serverUrl, port}: {serverUrl: string; port: number}) {
    const proxy = new FaultInjectionProxy(serverUrl);
    await once(proxy.server.listen(port, '127.0.0.1'), 'listening');
    return proxy;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  setFault(endpoint: Endpoint, fault: Fault): void {
    this.faults = {...this.faults, [endpoint]: fault};
  }

  reset(): void {
    this.faults = NO_FAULTS;
    this.requests.length = 0;
  }

  async close(): Promise<void> {
    const closed = once(this.server.close(), 'close');
    this.server.closeAllConnections();
    await closed;
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse) {
    const {method, headers} = request;
    const url = new URL(this.serverUrl + request.url);
    response.setHeaders(CORS_HEADERS);

    if (method === 'OPTIONS') {
      response.writeHead(204).end();
    } else if (url.pathname === FAULTS_PATH) {
      this.handleFaultsRequest(request, response).catch((error: Error) =>
        response.writeHead(400).end(error.message),
      );
    } else {
      const endpoint = ENDPOINTS_BY_PATH.get(url.pathname);
      this.requests.push({endpoint, method, url, headers});
      const fault = endpoint ? this.faults[endpoint] : 'none';
      FAULT_HANDLERS[fault]({request, response, serverUrl: this.serverUrl});
    }
  }

  private async handleFaultsRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ) {
    if (request.method === 'PATCH') {
      const changes = faultChangesSchema.parse(await json(request));
      this.faults = {...this.faults, ...changes};
    }
    response.writeHead(200, {'Content-Type': 'application/json'});
    response.end(JSON.stringify(this.faults));
  }
}

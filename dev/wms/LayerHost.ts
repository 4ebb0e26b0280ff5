import type {FastifyReply, FastifyRequest} from 'fastify';
import {setTimeout} from 'node:timers/promises';

import type {FeatureStore} from './FeatureStore';
import type {Throttle} from './Throttle';
import {drawThumbnail} from './drawing/drawThumbnail';
import type {WmsFault} from './faults';
import {createHttpServer, listenOnLoopback} from './httpServer';
import {
  type WmsResponse,
  createExceptionResponse,
  runOperation,
} from './operations';
import type {Theme} from './themes/Theme';

const SLOW_RESPONSE_DELAY_MS = 3000;
const RETRY_AFTER_S = 2;
/** `intermittentNotFound` fails the first of every this many requests. */
const NOT_FOUND_PERIOD = 3;
const MIRROR_PREFIX = '/mirror';
const MAX_CACHED_RESPONSE_COUNT = 2000;

export interface WmsRequest {
  layerId: string;
  /** The query parameters, with upper-case names: `REQUEST`, `BBOX`, `WIDTH`, … */
  parameters: Record<string, string>;
}

function readParameters(request: FastifyRequest): WmsRequest['parameters'] {
  const {searchParams} = new URL(request.url, 'http://localhost');
  return Object.fromEntries(
    [...searchParams].map(([name, value]) => [name.toUpperCase(), value]),
  );
}

/** The HTTP server of one layer, with its fault and throttle. */
export class LayerHost {
  origin = '';
  fault: WmsFault = 'none';
  throttle: Throttle | undefined;

  private requestCount = 0;
  private readonly server = createHttpServer();
  private readonly responseCache = new Map<string, Promise<WmsResponse>>();

  constructor(
    readonly theme: Theme,
    private readonly featureStore: FeatureStore,
    private readonly requestLog: WmsRequest[],
  ) {}

  async listen(port: number): Promise<void> {
    let thumbnail: Promise<Buffer> | undefined;
    this.server
      .get('/wms', (request, reply) => this.handleRequest(request, reply))
      .get(`${MIRROR_PREFIX}/wms`, (request, reply) =>
        this.sendResponse(request, reply),
      )
      .get('/thumbnail.png', async (_request, reply) => {
        thumbnail ??= drawThumbnail(this.theme, this.featureStore);
        return reply.type('image/png').send(await thumbnail);
      });
    this.origin = await listenOnLoopback(this.server, port);
  }

  setFault(fault: WmsFault): void {
    this.fault = fault;
    this.requestCount = 0;
  }

  async close(): Promise<void> {
    await this.server.close();
  }

  private async handleRequest(request: FastifyRequest, reply: FastifyReply) {
    this.requestLog.push({
      layerId: this.theme.entry.id,
      parameters: readParameters(request),
    });
    await this.throttle?.delayRequest(() => request.socket.destroyed);

    switch (this.fault) {
      case 'none':
        return this.sendResponse(request, reply);
      case 'serverError':
        return reply.code(500).send('Internal Server Error');
      case 'hang':
        return reply.hijack();
      case 'notFound':
        return reply.code(404).send('Not Found');
      case 'intermittentNotFound':
        return this.requestCount++ % NOT_FOUND_PERIOD === 0
          ? reply.code(404).send('Not Found')
          : this.sendResponse(request, reply);
      case 'rateLimit':
        return reply.code(429).header('Retry-After', RETRY_AFTER_S).send();
      case 'redirect':
        return reply.redirect(`${MIRROR_PREFIX}${request.url}`);
      case 'xmlException': {
        const {contentType, body} = createExceptionResponse(
          'The data source is unavailable',
        );
        return reply.type(contentType).send(body);
      }
      case 'slow':
        await setTimeout(SLOW_RESPONSE_DELAY_MS, undefined, {ref: false});
        return this.sendResponse(request, reply);
    }
  }

  private async sendResponse(request: FastifyRequest, reply: FastifyReply) {
    if (this.responseCache.size >= MAX_CACHED_RESPONSE_COUNT) {
      this.responseCache.clear();
    }
    const response =
      this.responseCache.get(request.url) ??
      runOperation(readParameters(request), {
        theme: this.theme,
        featureStore: this.featureStore,
        origin: this.origin,
      });
    this.responseCache.set(request.url, response);

    const {contentType, body} = await response;
    // A response from the client's HTTP cache would hide a fault.
    return reply
      .header('Cache-Control', 'no-store')
      .type(contentType)
      .send(body);
  }
}

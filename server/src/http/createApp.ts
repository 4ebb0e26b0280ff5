import compress from '@fastify/compress';
import Fastify, {type FastifyInstance, LogController} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';
import {sql} from 'kysely';

import {registerCatalogueRoutes} from '../catalogue/catalogueRoutes';
import {registerReportRoutes} from '../reports/reportRoutes';
import {registerSearchRoutes} from '../search/searchRoutes';
import {HttpError} from './HttpError';
import type {RouteOptions} from './RouteOptions';
import {handleError} from './handleError';

interface AppOptions extends RouteOptions {
  /** Receives one JSON line per log entry. Without it nothing is logged. */
  logStream?: {write: (line: string) => void};
}

export async function createApp({
  logStream,
  ...routeOptions
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: logStream ? {stream: logStream} : false,
    // Fastify's own request log holds the client IP address and the query.
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: routeOptions.config.trustedProxies,
  });

  app.addHook('onResponse', async (request, reply) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url ?? null,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, {pl: 'Nie znaleziono.', en: 'Not found.'});
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });

  app.get('/health', async () => {
    await sql`select 1`.execute(routeOptions.database).catch(() => {
      throw new HttpError(503, {
        pl: 'Baza danych jest niedostępna.',
        en: 'The database is unavailable.',
      });
    });
    return {status: 'ok'};
  });
  await app.register(registerCatalogueRoutes, routeOptions);
  await app.register(registerSearchRoutes, routeOptions);
  await app.register(registerReportRoutes, routeOptions);

  return app;
}

import etag from '@fastify/etag';
import type {FastifyInstance} from 'fastify';

import type {RouteOptions} from '../http/RouteOptions';
import {readCatalogue} from './catalogueRepository';

export async function registerCatalogueRoutes(
  app: FastifyInstance,
  {database}: RouteOptions,
): Promise<void> {
  await app.register(etag, {weak: true});

  app.get('/catalogue', (_request, reply) => {
    reply.header('Cache-Control', 'no-cache');
    return readCatalogue(database);
  });
}

import cors from '@fastify/cors';
import {type FastifyInstance, fastify} from 'fastify';

export function createHttpServer(): FastifyInstance {
  // Without forceCloseConnections, `close` would wait for hanging requests.
  const server = fastify({forceCloseConnections: true});
  void server.register(cors, {
    methods: ['GET', 'PUT'],
    exposedHeaders: ['Retry-After'],
  });
  return server;
}

/** Returns the server's origin. */
export function listenOnLoopback(
  server: FastifyInstance,
  port: number,
): Promise<string> {
  return server.listen({host: '127.0.0.1', port});
}

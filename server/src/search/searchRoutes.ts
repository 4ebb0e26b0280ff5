import {findItemIndexes} from '@okolica/core/search/findItemIndexes';
import {MAX_QUERY_LENGTH} from '@okolica/core/search/parseQuery';
import {searchKindSchema} from '@okolica/core/search/searchItem';
import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {Readable} from 'node:stream';
import {z} from 'zod';

import {HttpError} from '../http/HttpError';
import type {RouteOptions} from '../http/RouteOptions';
import {
  type IndexedPublication,
  createPublicationCache,
} from './createPublicationCache';

export const PAGE_SIZE = 500;
const JSON_TYPE = 'application/json; charset=utf-8';

const searchQuerySchema = z.object({
  q: z.string().default(''),
  kind: searchKindSchema.or(z.literal('')).optional(),
});

const indexQuerySchema = z.object({
  page: z.coerce.number().int().min(1).optional(),
  version: z.string().optional(),
});

function joinPage(itemTexts: string[], page: number): string {
  return itemTexts.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).join(',');
}

function* streamAllPages(itemTexts: string[]): Generator<string> {
  yield `[${joinPage(itemTexts, 1)}`;
  for (let page = 2; page <= Math.ceil(itemTexts.length / PAGE_SIZE); page++) {
    yield `,${joinPage(itemTexts, page)}`;
  }
  yield ']';
}

function getIndexHeaders(publication: IndexedPublication) {
  const {version, itemTexts, sizeBytes} = publication;
  return {
    'Cache-Control': 'no-cache',
    ETag: `W/"${version}"`,
    'X-Total-Count': itemTexts.length,
    'X-Total-Bytes': sizeBytes,
  };
}

export async function registerSearchRoutes(
  instance: FastifyInstance,
  {database}: RouteOptions,
): Promise<void> {
  const app = instance.withTypeProvider<ZodTypeProvider>();
  const {getPublication} = createPublicationCache(database, app.log);
  // Preloads the index. After a failure the first request loads it again.
  app.addHook('onListen', async () => void getPublication().catch(() => {}));

  app.get(
    '/search',
    {schema: {querystring: searchQuerySchema}},
    async (request, reply) => {
      const {q: query, kind} = request.query;
      if (query.length > MAX_QUERY_LENGTH) {
        throw new HttpError(400, {
          pl: `Zapytanie może mieć najwyżej ${MAX_QUERY_LENGTH} znaków.`,
          en: `A query can have at most ${MAX_QUERY_LENGTH} characters.`,
        });
      }
      const {index, itemTexts} = await getPublication();
      const resultTexts = findItemIndexes(index, query, kind || undefined).map(
        itemIndex => itemTexts[itemIndex],
      );
      return reply.type(JSON_TYPE).send(`[${resultTexts.join(',')}]`);
    },
  );

  app.get(
    '/search/index',
    {schema: {querystring: indexQuerySchema}},
    async (request, reply) => {
      const publication = await getPublication();
      const {version, itemTexts} = publication;
      const {page, version: requestedVersion = version} = request.query;
      if (requestedVersion !== version) {
        throw new HttpError(409, {
          pl: 'Opublikowano nowe dane. Pobierz je od pierwszej strony.',
          en: 'New data has been published. Start again from the first page.',
        });
      }

      reply.headers(getIndexHeaders(publication));
      if (request.headers['if-none-match']?.includes(`"${version}"`)) {
        return reply.code(304).send();
      }
      reply.type(JSON_TYPE);
      if (page === undefined) {
        return reply.send(
          Readable.from(streamAllPages(itemTexts), {objectMode: false}),
        );
      }
      if (page * PAGE_SIZE < itemTexts.length) {
        const nextQuery = new URLSearchParams({page: `${page + 1}`, version});
        reply.header(
          'Link',
          `</search/index?${nextQuery.toString()}>; rel="next"`,
        );
      }
      return reply.send(`[${joinPage(itemTexts, page)}]`);
    },
  );
}

import {gunzipSync} from 'node:zlib';

import {setUpTestServer} from '@test/server/setUpTestServer';

import {BOROWIN_DIRECTORY} from '../../../dev/defaults';
import {readConfig} from '../config';
import {connectDatabase} from '../database/database';
import {createApp} from '../http/createApp';
import {importFile} from '../import/importFile';

const ITEM_COUNT = 3347 + 61;

function importCsv({database}, dataset) {
  return importFile(database, dataset, `${BOROWIN_DIRECTORY}/${dataset}.csv`);
}

function getNextUrl(response) {
  return /<(.+)>; rel="next"/.exec(response.headers.link)?.[1];
}

async function readAllPages(app, url) {
  const response = await app.inject(url);
  const nextUrl = getNextUrl(response);
  return [
    ...response.json(),
    ...(nextUrl ? await readAllPages(app, nextUrl) : []),
  ];
}

describe('before the first import', () => {
  const server = setUpTestServer();

  it.each(['/search?q=rynek', '/search/index', '/search/index?page=1'])(
    'answers %s with an empty list',
    async url => {
      expect((await server.app.inject(url)).json()).toEqual([]);
    },
  );
});

describe('GET /search', () => {
  const server = setUpTestServer();
  beforeAll(() => importCsv(server, 'addresses'));

  it.each([
    ['/search?q=s', 50],
    ['/search?q=s&kind=', 50],
    ['/search?q=s&kind=plot', 0],
    ['/search', 0],
    ["/search?q=%25'%00;--", 0],
  ])('answers %s with %d items', async (url, expectedCount) => {
    expect((await server.app.inject(url)).json()).toHaveLength(expectedCount);
  });

  it('refuses an unknown kind', async () => {
    const response = await server.app.inject('/search?q=a&kind=street');

    expect(response.statusCode).toBe(400);
  });

  it('refuses a query above the length limit', async () => {
    const response = await server.app.inject(`/search?q=${'a'.repeat(201)}`);

    expect(response.json()).toEqual({
      message: 'Zapytanie może mieć najwyżej 200 znaków.',
    });
  });

  it('finds newly imported items without a restart', async () => {
    await server.app.inject('/search?q=starostwo');
    await importCsv(server, 'public-points');

    const response = await server.app.inject('/search?q=starostwo');

    expect(response.json()).toMatchObject([{label: 'Starostwo Powiatowe'}]);
  });

  it('answers from memory while the database is unavailable', async () => {
    const database = await connectDatabase(server.databaseUrl);
    const config = readConfig({DATABASE_URL: server.databaseUrl});
    const app = await createApp({config, database});
    await app.inject('/search?q=rynek');
    await database.destroy();

    const response = await app.inject('/search?q=makowa+19');

    expect(response.json()[0].label).toBe('Makowa 19');
  });
});

describe('GET /search/index', () => {
  const server = setUpTestServer();
  beforeAll(async () => {
    await importCsv(server, 'addresses');
    await importCsv(server, 'public-points');
  });

  it('sends every item in one gzipped response', async () => {
    const response = await server.app.inject({
      url: '/search/index',
      headers: {'accept-encoding': 'gzip'},
    });

    expect(JSON.parse(gunzipSync(response.rawPayload))).toHaveLength(
      ITEM_COUNT,
    );
  });

  it('sends the same items through the chain of pages', async () => {
    const items = await readAllPages(server.app, '/search/index?page=1');

    expect(items).toEqual((await server.app.inject('/search/index')).json());
  });

  it('states the total count on a page', async () => {
    const {headers} = await server.app.inject('/search/index?page=1');

    expect(Number(headers['x-total-count'])).toBe(ITEM_COUNT);
  });

  it('answers 304 to the current ETag', async () => {
    const {headers} = await server.app.inject('/search/index?page=1');

    const response = await server.app.inject({
      url: '/search/index?page=1',
      headers: {'if-none-match': headers.etag},
    });

    expect(response.statusCode).toBe(304);
  });

  it('refuses the next page of a replaced publication', async () => {
    const firstPage = await server.app.inject('/search/index?page=1');
    await importCsv(server, 'public-points');

    const response = await server.app.inject(getNextUrl(firstPage));

    expect(response.statusCode).toBe(409);
  });
});

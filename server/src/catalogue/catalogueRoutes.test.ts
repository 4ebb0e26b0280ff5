import {buildWmsLayer} from '@test/builders/wmsLayers';
import {setUpTestServer} from '@test/server/setUpTestServer';

import {replaceCatalogue} from './catalogueRepository';

const ZONING = buildWmsLayer({id: 'zoning'});
const NOISE = buildWmsLayer({id: 'noise'});

const server = setUpTestServer();

beforeEach(() => replaceCatalogue(server.database, [ZONING, NOISE]));

function getCatalogue(headers = {}) {
  return server.app.inject({url: '/catalogue', headers});
}

it('lists the entries in published order', async () => {
  expect((await getCatalogue()).json()).toEqual([ZONING, NOISE]);
});

it('answers 304 while the catalogue is unchanged', async () => {
  const {etag} = (await getCatalogue()).headers;

  const response = await getCatalogue({'if-none-match': etag});

  expect(response.statusCode).toBe(304);
});

it('answers an outdated ETag with the new catalogue', async () => {
  const {etag} = (await getCatalogue()).headers;
  await replaceCatalogue(server.database, []);

  const response = await getCatalogue({'if-none-match': etag});

  expect(response.json()).toEqual([]);
});

it('keeps the catalogue when the database refuses its replacement', async () => {
  await expect(
    replaceCatalogue(server.database, [NOISE, NOISE]),
  ).rejects.toThrow('duplicate key');

  expect((await getCatalogue()).json()).toEqual([ZONING, NOISE]);
});

it('keeps exactly one of two concurrent publications', async () => {
  await Promise.all([
    replaceCatalogue(server.database, [ZONING]),
    replaceCatalogue(server.database, [NOISE]),
  ]);

  expect((await getCatalogue()).json()).toHaveLength(1);
});

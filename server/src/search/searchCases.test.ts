import {createApiClient} from '@/api/createApiClient';
import {createSearchServices} from '@/services/search/createSearchServices';
import searchCases from '@test/cases/search-queries.json';
import {createFakeDevice} from '@test/fakes/createFakeDevice';
import {setUpTestServer} from '@test/server/setUpTestServer';

import {importMunicipality} from '../../../dev/backend/importMunicipality';
import {BOROWIN_DIRECTORY} from '../../../dev/defaults';

const server = setUpTestServer();
const device = createFakeDevice();
const phoneSearch = createSearchServices({
  platform: device,
  apiClient: createApiClient(device, () => 'pl'),
});

async function findOnline(text) {
  return (await server.app.inject({url: '/search', query: {q: text}})).json();
}

beforeAll(async () => {
  await importMunicipality(server.database, BOROWIN_DIRECTORY);
  device.http.setHandler('/search/index', async ({url}) => {
    const {body, headers} = await server.app.inject(url.pathname + url.search);
    return {data: body, headers};
  });
  const stopUpdates = phoneSearch.start();
  await phoneSearch.updateIndex();
  stopUpdates();
  device.isOnline.set(false);
});

describe.each(searchCases)('"$query"', searchCase => {
  const {
    query,
    expectedKind: kind,
    expectedFirstLabels = [],
    expectedFirstIds = [],
  } = searchCase;
  const expectedItems = [
    ...expectedFirstLabels.map(label => ({kind, label})),
    ...expectedFirstIds.map(id => ({kind, id})),
  ];

  it('ranks the expected items first on the server', async () => {
    const items = await findOnline(query);

    expect(items.slice(0, expectedItems.length)).toMatchObject(expectedItems);
  });

  it('gives the same results on an offline phone', async () => {
    const results = await phoneSearch.findItems({text: query});

    expect(results).toEqual({
      items: await findOnline(query),
      isFromCache: true,
    });
  });
});

import {readPublication} from '@okolica/server/search/searchItemRepository';

import {setUpTestServer} from '@test/server/setUpTestServer';

import {BOROWIN_DIRECTORY} from '../defaults';
import {importMunicipality} from './importMunicipality';

const server = setUpTestServer();

beforeAll(() => importMunicipality(server.database, BOROWIN_DIRECTORY));

it.each([
  ['poi', 61],
  ['address', 3347],
  ['plot', 5436],
])('publishes every %s of Borowin', async (kind, expectedCount) => {
  const {items} = await readPublication(server.database);

  expect(items.filter(item => item.kind === kind)).toHaveLength(expectedCount);
});

import {searchItemSchema} from '@okolica/core/search/searchItem';

import {
  ADDRESS_CSV,
  PLOT_ID,
  buildFeature,
  buildGeoJson,
} from '@test/builders/importFiles';
import {setUpImportTests} from '@test/server/setUpImportTests';

import {readPublicationVersion} from './searchItemRepository';

const {server, importCsv, importGeoJson} = setUpImportTests();

const importAddress = () => importCsv('addresses', ADDRESS_CSV);
const importPlot = () => importGeoJson('plots', buildGeoJson(buildFeature()));

it.each([
  ['before', importPlot, importAddress],
  ['after', importAddress, importPlot],
])(
  'links an address to a plot imported %s it',
  async (_order, importFirst, importSecond) => {
    await importFirst();

    const [address] = await importSecond();

    expect(address.plotId).toBe(PLOT_ID);
  },
);

it('gives items that the schema of the app leaves unchanged', async () => {
  await importAddress();
  await importPlot();

  const items = await importCsv('public-points', 'name,lat,lon\nUrząd,52.1,21');

  expect(searchItemSchema.array().parse(items)).toEqual(items);
});

it('rounds coordinates to 7 decimals', async () => {
  const items = await importCsv(
    'public-points',
    'name,lat,lon\nUrząd,52.123456789,21',
  );

  expect(items).toMatchObject([{lat: 52.1234568}]);
});

it('changes the version with every import', async () => {
  await importAddress();
  const version = await readPublicationVersion(server.database);

  await importAddress();

  expect(await readPublicationVersion(server.database)).not.toBe(version);
});

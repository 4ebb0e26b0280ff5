import {buildFeatureInfoUrl} from '@okolica/core/wms/featureInfo/buildFeatureInfoUrl';
import {parseFeatureInfo} from '@okolica/core/wms/featureInfo/parseFeatureInfo';
import {buildTileUrl} from '@okolica/core/wms/getMapUrl';
import {getNearbyTile} from '@okolica/core/wms/nearbyTile';
import sharp from 'sharp';

import {BOROWIN_DIRECTORY} from '../defaults';
import {FakeWmsServer} from './FakeWmsServer';

const MAKOWA_19 = {lat: 52.09064, lon: 20.993601};

let wms;

beforeAll(async () => {
  wms = await FakeWmsServer.start({
    municipalityDirectory: BOROWIN_DIRECTORY,
    port: 0,
  });
});
afterEach(() => wms.reset());
afterAll(() => wms.close());

function fetchTile(layerId, zoom = 15, overrides = {}) {
  const layer = {...wms.getCatalogueEntry(layerId), ...overrides};
  return fetch(buildTileUrl(layer, getNearbyTile(MAKOWA_19, zoom, 0)));
}

async function readImage(response) {
  return sharp(Buffer.from(await response.arrayBuffer()));
}

it('gives each of the ten layers its own origin', () => {
  const origins = wms.getCatalogue().map(layer => new URL(layer.url).origin);

  expect(new Set(origins).size).toBe(10);
});

it.each([
  [14, false],
  [15, true],
])('draws plots at zoom %i: %s', async (zoom, isDrawn) => {
  const image = await readImage(await fetchTile('plots', zoom));

  const [, , , alpha] = (await image.stats()).channels;
  expect(alpha.max > 0).toBe(isDrawn);
});

it.each(['png', 'jpeg'])('serves a %s tile', async format => {
  const response = await fetchTile('zoning', 15, {format: `image/${format}`});

  const image = await readImage(response);
  expect(await image.metadata()).toMatchObject({format, width: 512});
});

it.each([
  ['plots', {name: 'number', value: '1234/5'}],
  ['zoning', {name: 'class', value: 'MN'}],
  ['precincts', {name: 'nazwa', value: 'Zarzecze'}],
])(
  'identifies the feature of %s at a point',
  async (layerId, expectedAttribute) => {
    const layer = wms.getCatalogueEntry(layerId);

    const response = await fetch(buildFeatureInfoUrl(layer, MAKOWA_19, 16));

    expect(
      parseFeatureInfo(await response.text(), layer.featureInfo.format),
    ).toEqual([expect.arrayContaining([expectedAttribute])]);
  },
);

it('applies a fault from the HTTP controls to that layer only', async () => {
  await fetch(`${wms.url}/layers/zoning`, {
    method: 'PUT',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({fault: 'serverError'}),
  });

  expect((await fetchTile('zoning')).status).toBe(500);
  expect((await fetchTile('plots')).status).toBe(200);
});

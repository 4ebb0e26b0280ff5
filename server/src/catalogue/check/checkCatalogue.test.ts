import sharp from 'sharp';

import {buildCapabilities} from '@test/builders/capabilities';
import {buildWmsLayer} from '@test/builders/wmsLayers';
import {setUpStubService} from '@test/server/setUpStubService';

import {BOROWIN_DIRECTORY} from '../../../../dev/defaults';
import {FakeWmsServer} from '../../../../dev/wms/FakeWmsServer';
import {checkCatalogue} from './checkCatalogue';

const MARKET_SQUARE = {lat: 52.1, lon: 21};

const stubService = setUpStubService();
let wms;

beforeAll(async () => {
  wms = await FakeWmsServer.start({
    municipalityDirectory: BOROWIN_DIRECTORY,
    port: 0,
  });
});
afterEach(() => wms.reset());
afterAll(() => wms.close());

/** Returns "status: detail" by check. */
async function checkLayer(layer, point?) {
  const rows = await checkCatalogue([layer], point);
  return Object.fromEntries(
    rows.map(({check, status, detail}) => [check, `${status}: ${detail}`]),
  );
}

function checkPlots(overrides = {}) {
  return checkLayer(
    {...wms.getCatalogueEntry('plots'), ...overrides},
    MARKET_SQUARE,
  );
}

function checkStub() {
  return checkLayer(buildWmsLayer({url: stubService.url, layers: 'plan'}));
}

function createTile(sizePx) {
  return sharp({
    create: {width: sizePx, height: sizePx, channels: 3, background: 'red'},
  })
    .png()
    .toBuffer();
}

it('fails no check of ten healthy layers', async () => {
  const rows = await checkCatalogue(wms.getCatalogue(), MARKET_SQUARE);

  expect(rows.filter(row => row.status === 'failed')).toEqual([]);
  expect(rows).toHaveLength(70);
});

it('requests the capabilities of a shared service once', async () => {
  const plots = wms.getCatalogueEntry('plots');

  await checkCatalogue([plots, {...plots, id: 'copy'}]);

  expect(
    wms.requests.filter(
      ({parameters}) => parameters.REQUEST === 'GetCapabilities',
    ),
  ).toHaveLength(1);
});

it.each([
  ['serverError', 'failed: HTTP 500'],
  ['notFound', 'failed: HTTP 404'],
  ['rateLimit', 'failed: HTTP 429'],
  ['hang', 'failed: No response within 10 s'],
  ['xmlException', 'failed: Service exception: The data source is unavailable'],
  ['redirect', 'ok: Drawn at 52.1000, 21.0000, zoom 15'],
])(
  'reports the tile of a service with the fault %s',
  async (fault, expectedResult) => {
    wms.setFault('plots', fault);

    expect((await checkPlots()).tile).toBe(expectedResult);
  },
);

it('names an unknown layer and the known ones', async () => {
  const results = await checkPlots({layers: 'plots,dzialki'});

  expect(results.layers).toBe(
    'failed: The service has no dzialki; it lists [plots]',
  );
});

it('fails a WMS version that the service does not announce', async () => {
  const results = await checkPlots({wmsVersion: '1.1.1'});

  expect(results.version).toMatch(/^failed: .*1\.1\.1/);
});

it('warns of a blank tile outside the scale range', async () => {
  const results = await checkPlots({minZoom: 12});

  expect(results.tile).toMatch(/^warning: Blank .* zoom 13; check minZoom/);
});

it('fails when any legend is not an image', async () => {
  const results = await checkPlots({additionalLegendUrls: [stubService.url]});

  expect(results.legend).toBe(
    `failed: The response is not a PNG or JPEG image (${stubService.url})`,
  );
});

it.each([
  [['numer'], 'failed'],
  [['numer', 'id'], 'warning'],
])('reports the attribute names %j as %s', async (names, expectedStatus) => {
  const attributes = names.map(name => ({name, label: name}));

  const results = await checkPlots({
    featureInfo: {format: 'text/html', attributes},
  });

  expect(results['feature info']).toBe(
    `${expectedStatus}: The sampled feature has no numer; it has [id, precinct, number]`,
  );
});

it('lists the attributes of a queryable layer without featureInfo', async () => {
  const results = await checkPlots({featureInfo: undefined});

  expect(results['feature info']).toContain(
    'application/json returns the attributes [id, precinct, number]',
  );
});

it('points to MapProxy for a service without EPSG:3857', async () => {
  stubService.bodies.GetCapabilities = buildCapabilities({
    rootXml: '<CRS>EPSG:2180</CRS>',
  });

  expect((await checkStub())['EPSG:3857']).toMatch(/^failed: .*MapProxy/);
});

it('fails a format that the service does not list', async () => {
  stubService.bodies.GetCapabilities = buildCapabilities({
    formats: ['image/jpeg'],
  });

  expect((await checkStub()).format).toMatch(/^failed: .* no image\/png/);
});

it.each([
  ['minx="20" miny="50" maxx="21" maxy="51"', '50.5000, 20.5000'],
  ['minx="-180" miny="-90" maxx="180" maxy="90"', '52.0700, 19.4800'],
])(
  'samples the extent %s at %s when the municipality is unknown',
  async (extent, expectedPoint) => {
    stubService.bodies = {
      GetCapabilities: buildCapabilities({
        rootXml: `<LatLonBoundingBox ${extent}/>`,
      }),
      GetMap: await createTile(512),
    };

    const results = await checkStub();

    expect(results.tile).toContain(expectedPoint);
  },
);

it('fails a tile of another size', async () => {
  stubService.bodies.GetMap = await createTile(256);

  expect((await checkStub()).tile).toMatch(/^failed: .* 256 × 256 px/);
});

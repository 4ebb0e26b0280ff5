import {buildCapabilities} from '@test/builders/capabilities';
import {setUpStubService} from '@test/server/setUpStubService';

import {discoverEntries} from './discoverEntries';

const service = setUpStubService();

function discoverStub(options = {}, query = '') {
  service.bodies.GetCapabilities = buildCapabilities(options);
  return discoverEntries(service.url + query);
}

it('builds an entry for each named layer', async () => {
  const {entries} = await discoverStub({
    layerXml: '<Abstract>Strefy</Abstract>',
  });

  expect(entries).toEqual([
    {
      id: 'plan',
      title: 'Plan miejscowy',
      group: 'Planowanie',
      description: 'Strefy',
      attribution: 'Geoportal Borowin',
      url: service.url,
      wmsVersion: '1.3.0',
      layers: 'plan',
      format: 'image/png',
      legendUrl: null,
    },
  ]);
});

it.each([
  ['1.3.0', '<CRS>EPSG:3857</CRS>', '<CRS>EPSG:2180</CRS>'],
  ['1.1.1', '<SRS>EPSG:4326 epsg:3857</SRS>', '<SRS>EPSG:2180</SRS>'],
])(
  'inherits EPSG:3857 from a grandparent in WMS %s',
  async (version, rootXml, layerXml) => {
    const {entries} = await discoverStub({version, rootXml, layerXml});

    expect(entries).toMatchObject([{id: 'plan', wmsVersion: version}]);
  },
);

it.each([
  ['<MaxScaleDenominator>5000</MaxScaleDenominator>', 16, undefined],
  ['<MaxScaleDenominator>1e+03</MaxScaleDenominator>', 19, undefined],
  ['<MinScaleDenominator>10000</MinScaleDenominator>', undefined, 14],
  ['<ScaleHint min="0" max="1.98"/>', 16, undefined],
])(
  'converts the inherited %s to zooms %s to %s',
  async (scaleXml, minZoom, maxZoom) => {
    const {entries} = await discoverStub({
      rootXml: `<CRS>EPSG:3857</CRS>${scaleXml}`,
    });

    expect([entries[0].minZoom, entries[0].maxZoom]).toEqual([
      minZoom,
      maxZoom,
    ]);
  },
);

it.each([
  [
    ' https://wms.example/legend?a=1&amp;b=2',
    'https://wms.example/legend?a=1&b=2',
  ],
  ['http://wms.example/legend.png', 'https://wms.example/legend.png'],
  ['legend.png', null],
])('turns the legend address "%s" into %s', async (href, legendUrl) => {
  const {entries} = await discoverStub({
    layerXml: `<Style><LegendURL><OnlineResource xlink:href="${href}"/></LegendURL></Style>`,
  });

  expect(entries).toMatchObject([{legendUrl}]);
});

it('chooses JPEG for an opaque layer', async () => {
  const {entries} = await discoverStub({layerAttributes: 'opaque="1"'});

  expect(entries).toMatchObject([{format: 'image/jpeg'}]);
});

it('keeps only the vendor parameters of a pasted capabilities URL', async () => {
  const {entries} = await discoverStub(
    {},
    '?map=plan&service=WMS&Request=GetCapabilities&VERSION=1.3.0',
  );

  expect(entries).toMatchObject([{url: `${service.url}?map=plan`}]);
});

it.each([
  [{rootXml: '<CRS>EPSG:2180</CRS>'}, /EPSG:3857.*\[EPSG:2180\].*MapProxy/],
  [{formats: ['image/tiff']}, /Neither PNG nor JPEG/],
  [{layerXml: '<ScaleHint min="2" max="3"/>'}, /No zoom level/],
])(
  'skips the layer of %j and gives the cause',
  async (options, expectedCause) => {
    const {skippedLayers} = await discoverStub(options);

    expect([...skippedLayers]).toEqual([
      [expect.stringMatching(expectedCause), ['plan']],
    ]);
  },
);

it.each([
  [
    'a web page',
    '<html><body>Geoportal</body></html>',
    /not a WMS capabilities/,
  ],
  [
    'a service exception',
    '<ServiceException>Denied</ServiceException>',
    /Denied/,
  ],
  ['another version', buildCapabilities({version: '1.0.0'}), /"1.0.0"/],
  ['an oversized response', ' '.repeat(20_000_001), /maxContentLength/],
])('refuses %s', async (_kind, body, expectedMessage) => {
  service.bodies.GetCapabilities = body;

  await expect(discoverEntries(service.url)).rejects.toThrow(expectedMessage);
});

it('refuses text that is not a URL', async () => {
  await expect(discoverEntries('plan miejscowy')).rejects.toThrow(
    'Expected an https:// URL',
  );
});

import {buildWmsLayer} from '@test/builders/wmsLayers';

import {parseCatalogue} from './parseCatalogue';

function parseEntry(overrides) {
  return parseCatalogue(JSON.stringify([buildWmsLayer(overrides)]))[0];
}

it.each([
  [{format: 'image/gif'}, 'field format'],
  [{url: 'http://wms.example/plan'}, 'field url: Phones block plain HTTP'],
  [
    {url: 'http://localhost.example/plan'},
    'field url: Phones block plain HTTP',
  ],
  [{url: 'wms.example/plan'}, 'field url: Expected an https:// URL'],
  [{legendUrl: 'http://wms.example/a.png'}, 'field legendUrl'],
  [
    {additionalLegendUrls: ['ftp://wms.example/a.png']},
    'field additionalLegendUrls.0',
  ],
  [{title: ' '}, 'field title'],
  [{minZoom: 16, maxZoom: 12}, 'field maxZoom'],
  [{defaultOpacity: 70}, 'field defaultOpacity'],
  [{featureInfo: {format: 'text/plain'}}, 'field featureInfo.format'],
])(
  'refuses %j, naming the entry and the field',
  (overrides, expectedMessage) => {
    expect(() => parseEntry(overrides)).toThrow(
      `Entry 1 "zoning", ${expectedMessage}`,
    );
  },
);

it('refuses a misspelled field', () => {
  expect(() => parseEntry({minzoom: 16})).toThrow(
    /Entry 1 "zoning".*"minzoom"/,
  );
});

it('refuses a duplicate id', () => {
  const json = JSON.stringify([buildWmsLayer(), buildWmsLayer()]);

  expect(() => parseCatalogue(json)).toThrow(
    'Entry 2 "zoning", field id: Duplicate of entry 1',
  );
});

it('reports every invalid entry at once', () => {
  const json = JSON.stringify([null, buildWmsLayer({format: 'image/gif'})]);

  expect(() => parseCatalogue(json)).toThrow(/^Entry 1: .*\nEntry 2 "zoning"/);
});

it.each([
  ['an object', buildWmsLayer()],
  ['too many entries', Array(1001).fill(buildWmsLayer())],
])('refuses %s', (_kind, value) => {
  expect(() => parseCatalogue(JSON.stringify(value))).toThrow(
    'Expected a JSON array of at most 1000 entries',
  );
});

it.each([
  'http://localhost:8090/wms',
  'http://127.0.0.1/wms',
  'http://[::1]/wms',
])('accepts the loopback URL %s', url => {
  expect(parseEntry({url}).url).toBe(url);
});

it.each([
  {title: ' Plan miejscowy '},
  {title: 'Plan\u00A0miejscowy\u0000'},
  {description: null},
  {legendUrl: ''},
  {enabled: true, opacity: 0.5, order: 3},
])('reads %j like the clean entry', overrides => {
  expect(parseEntry(overrides)).toEqual(buildWmsLayer());
});

it('removes the spaces from a list of layer names', () => {
  expect(parseEntry({layers: 'dzialki, budynki'}).layers).toBe(
    'dzialki,budynki',
  );
});

import {labelFeatures} from '@okolica/core/wms/featureInfo/labelFeatures';
import {parseFeatureInfo} from '@okolica/core/wms/featureInfo/parseFeatureInfo';
import {parseCatalogue} from '@okolica/server/catalogue/parseCatalogue';
import {expect, test} from '@playwright/test';
import {readFile} from 'node:fs/promises';

import {runOperator} from '../dev/backend/runOperator';
import {createHttpServer, listenOnLoopback} from '../dev/wms/httpServer';
import {requireExternalPath} from './externalData';

function readResponse(fileName: string): Promise<string> {
  return readFile(requireExternalPath(`wms/${fileName}`), 'utf8');
}

/** Serves a recorded document on loopback. `discover` requests none of the URLs in it. */
async function runDiscover(fileName: string) {
  const body = await readResponse(fileName);
  const server = createHttpServer().get('/', () => body);
  const url = await listenOnLoopback(server, 0);
  const result = await runOperator('', ['catalogue', 'discover', url]);
  await server.close();
  return result;
}

/** Throws unless `publish` would accept the output of `discover`. */
async function discoverEntries(fileName: string) {
  const entries = parseCatalogue((await runDiscover(fileName)).stdout);
  return new Map(entries.map(entry => [entry.id, entry]));
}

async function readValues(fileName: string, format: string, name: string) {
  const features = parseFeatureInfo(await readResponse(fileName), format);
  return labelFeatures(features, [{name, label: name}])
    .flat()
    .map(({value}) => value);
}

test('every KIUT layer inherits EPSG:3857 from the root layer', async () => {
  const entries = await discoverEntries('capabilities-kiut.xml');

  expect(entries.size).toBe(12);
});

test('the scale limits of KIUT become zooms', async () => {
  const entries = await discoverEntries('capabilities-kiut.xml');

  expect(entries.get('przewod_gazowy')?.minZoom).toBe(19);
  expect(entries.get('gesut')?.maxZoom).toBe(12);
});

test('the legend URLs of KIMPZP lose their leading space', async () => {
  const {stdout} = await runDiscover('capabilities-kimpzp.xml');

  expect(stdout.match(/"legendUrl": "https:/g)).toHaveLength(9);
});

test('KIEG without a format list is discovered as PNG', async () => {
  const entries = await discoverEntries('capabilities-kieg-trimmed.xml');

  expect(entries.get('budynki')).toMatchObject({
    format: 'image/png',
    minZoom: 17,
  });
});

test('the general plans, without EPSG:3857, are referred to MapProxy', async () => {
  const {exitCode, stderr} = await runDiscover(
    'capabilities-general-plans-no-epsg3857.xml',
  );

  expect(exitCode).toBe(1);
  expect(stderr).toContain('MapProxy');
});

test('XML with Attribute elements gives one feature per monument', async () => {
  const names = await readValues(
    'feature-info-attributes.xml',
    'text/xml',
    'SITENAME',
  );

  expect(names).toEqual(['działka', 'kamienica', 'Śródmieście']);
});

test('an HTML table with a header column gives one feature', async () => {
  const uses = await readValues(
    'feature-info-header-column.html',
    'text/html',
    'przeznaczenie',
  );

  expect(uses).toEqual(['KDG']);
});

test('three identical HTML tables with a header row give one feature', async () => {
  const symbols = await readValues(
    'feature-info-header-row.html',
    'text/html',
    'Oznaczenie',
  );

  expect(symbols).toEqual(['KP.1']);
});

for (const fileName of [
  'service-exception-kimpzp.xml',
  'service-exception-kiut.xml',
]) {
  test(`${fileName} is a failure of GetFeatureInfo, not an empty response`, async () => {
    const body = await readResponse(fileName);

    expect(() => parseFeatureInfo(body, 'text/html')).toThrow(
      'LayerNotDefined',
    );
  });

  test(`discover quotes ${fileName}`, async () => {
    const {stderr} = await runDiscover(fileName);

    expect(stderr).toContain('Service exception: LayerNotDefined');
  });
}

import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {replaceCatalogue} from '@okolica/server/catalogue/catalogueRepository';
import {writeFile} from 'node:fs/promises';

import {runOperator} from '../dev/backend/runOperator';
import {expect, test} from '../e2e/support/fixtures';
import {MAKOWA_19, identifyPoint} from '../e2e/support/identify';
import {launchWithLayers} from '../e2e/support/layers';
import type {Stack} from '../e2e/support/startStack';
import {startMapServer} from './mapserver/startMapServer';

const ZONING_COLOR = [200, 40, 160];
const INFO_FORMATS = [
  'application/json',
  'application/vnd.ogc.gml',
  'text/html',
];

let mapServer: Awaited<ReturnType<typeof startMapServer>>;

test.beforeAll(async () => {
  mapServer = await startMapServer();
});
test.afterAll(async ({stack}) => {
  await replaceCatalogue(stack.database, stack.wms.getCatalogue());
  await mapServer.close();
});

async function runDiscover(version: string): Promise<WmsLayer[]> {
  const {stdout} = await runOperator('', [
    'catalogue',
    'discover',
    `${mapServer.url}?VERSION=${version}`,
  ]);
  return JSON.parse(stdout) as WmsLayer[];
}

async function runOnEntries(
  stack: Stack,
  command: 'check' | 'publish',
  entries: WmsLayer[],
) {
  const filePath = test.info().outputPath('catalogue.json');
  await writeFile(filePath, JSON.stringify(entries));
  return runOperator(stack.databaseUrl, ['catalogue', command, filePath]);
}

for (const wmsVersion of ['1.1.1', '1.3.0']) {
  test.describe(`MapServer, WMS ${wmsVersion}`, () => {
    let entries: WmsLayer[];

    test.beforeAll(async () => {
      entries = await runDiscover(wmsVersion);
    });

    test('discover reads titles and scale limits', () => {
      expect(entries).toMatchObject([
        {id: 'borowin', wmsVersion},
        {id: 'zoning', title: 'Plan miejscowy'},
        {id: 'plots', title: 'Działki', minZoom: 16, maxZoom: 18},
      ]);
    });

    test('check passes the discovered entries', async ({stack}) => {
      const {exitCode, stdout} = await runOnEntries(stack, 'check', entries);

      expect(stdout).toMatch(/plots +tile +ok/);
      expect(stdout).toMatch(/plots +legend +ok/);
      expect(exitCode, stdout).toBe(0);
    });

    test("check quotes MapServer's exception for a renamed layer", async ({
      stack,
    }) => {
      const renamedEntries = entries.map(entry => ({...entry, layers: 'mpzp'}));

      const {stdout} = await runOnEntries(stack, 'check', renamedEntries);

      expect(stdout).toMatch(/zoning +tile +failed .*LayerNotDefined/);
    });

    test('a published overlay is drawn on the map', async ({app, stack}) => {
      await runOnEntries(stack, 'publish', entries);

      await launchWithLayers(app, {zoning: 1});
      await app.map.jumpTo(MAKOWA_19, 16);

      await expect
        .poll(() => app.map.readPixel(MAKOWA_19))
        .toEqual(ZONING_COLOR);
    });

    for (const format of INFO_FORMATS) {
      test(`a tap identifies a plot from ${format}`, async ({app, stack}) => {
        const featureInfo = {
          format,
          attributes: [{name: 'id', label: 'Identyfikator'}],
        };
        await runOnEntries(
          stack,
          'publish',
          entries.map(entry => ({...entry, featureInfo})),
        );
        await launchWithLayers(app, {plots: 1});

        await identifyPoint(app);

        await expect(app.getText('149901_1.0007.1234/5')).toBeVisible();
      });
    }
  });
}

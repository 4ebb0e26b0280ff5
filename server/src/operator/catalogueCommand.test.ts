import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {buildCapabilities} from '@test/builders/capabilities';
import {buildWmsLayer} from '@test/builders/wmsLayers';
import {setUpStubService} from '@test/server/setUpStubService';
import {setUpTestServer} from '@test/server/setUpTestServer';

import {runOperator} from '../../../dev/backend/runOperator';
import {
  readCatalogue,
  replaceCatalogue,
} from '../catalogue/catalogueRepository';

const PUBLISHED_LAYER = buildWmsLayer({id: 'published'});
const PLOTS = buildWmsLayer({id: 'plots', title: "Działki'); --"});

const server = setUpTestServer();
const service = setUpStubService();
let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'okolica-catalogue-'));
});
beforeEach(() => replaceCatalogue(server.database, [PUBLISHED_LAYER]));
afterAll(() => rm(directory, {recursive: true}));

function runCatalogue(...commandArguments) {
  return runOperator(server.databaseUrl, ['catalogue', ...commandArguments]);
}

async function writeCatalogue(content) {
  const filePath = path.join(directory, 'catalogue.json');
  await writeFile(filePath, content);
  return filePath;
}

describe('catalogue discover', () => {
  it('prints entries that can be published as they are', async () => {
    service.bodies.GetCapabilities = buildCapabilities();
    const {stdout} = await runCatalogue('discover', service.url);

    await runCatalogue('publish', await writeCatalogue(stdout));

    expect(await readCatalogue(server.database)).toMatchObject([{id: 'plan'}]);
  });

  it('fails when the app can show no layer', async () => {
    service.bodies.GetCapabilities = buildCapabilities({rootXml: ''});

    expect(await runCatalogue('discover', service.url)).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining('Skipped plan.\nEPSG:3857'),
    });
  });
});

describe('catalogue check', () => {
  it('prints the cause of a failure in a table, without a database', async () => {
    service.bodies.GetCapabilities = buildCapabilities();
    const filePath = await writeCatalogue(
      JSON.stringify([{...PLOTS, url: service.url}]),
    );

    const result = await runOperator('', ['catalogue', 'check', filePath]);

    expect(result.exitCode).toBe(1);
    expect(result.stdout).toContain(
      'plots  layers        failed   The service has no plots; it lists [plan]',
    );
  });
});

describe('catalogue publish', () => {
  it('replaces the catalogue with a file saved on Windows', async () => {
    const json = JSON.stringify([PLOTS], null, 2).replaceAll('\n', '\r\n');

    await runCatalogue('publish', await writeCatalogue(`\uFEFF${json}`));

    expect(await readCatalogue(server.database)).toEqual([PLOTS]);
  });

  it.each([
    [
      'a duplicate id',
      JSON.stringify([PLOTS, PLOTS]),
      'Entry 2 "plots", field id',
    ],
    ['malformed JSON', '[{"id": "plots",}]', 'at position 16'],
    ['another encoding', Buffer.from('["Górki"]', 'latin1'), 'utf-8'],
    ['an oversized file', ' '.repeat(4_000_001), 'larger than 4 MB'],
  ])(
    'refuses %s and keeps the catalogue',
    async (_kind, content, expectedMessage) => {
      const result = await runCatalogue(
        'publish',
        await writeCatalogue(content),
      );

      expect(result).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining(expectedMessage),
      });
      expect(await readCatalogue(server.database)).toEqual([PUBLISHED_LAYER]);
    },
  );

  it('accepts the example of the docs', async () => {
    const result = await runCatalogue(
      'publish',
      'docs/national-services.untested.json',
    );

    expect(result).toMatchObject({exitCode: 0, stderr: ''});
  });
});

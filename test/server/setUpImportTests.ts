import type {SearchItem} from '@okolica/core/search/searchItem';
import {
  type ImportOptions,
  importFile,
} from '@okolica/server/import/importFile';
import {readPublication} from '@okolica/server/search/searchItemRepository';
import type {DatasetName} from '@okolica/server/search/tables';
import {sql} from 'kysely';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {BOROWIN_DIRECTORY} from '../../dev/defaults';
import {setUpTestServer} from './setUpTestServer';

export const BOROWIN_BOUNDARY = path.join(
  BOROWIN_DIRECTORY,
  'boundary.geojson',
);

export function getFixturePath(fileName: string): string {
  return path.join('test/server/importFixtures', fileName);
}

/** Gives each test of the enclosing suite a database with nothing published. */
export function setUpImportTests() {
  const server = setUpTestServer();
  const directory = mkdtempSync(path.join(tmpdir(), 'okolica-test-'));

  beforeEach(() =>
    sql`truncate imports, boundary, public_points, addresses, plots`.execute(
      server.database,
    ),
  );
  afterAll(() => rmSync(directory, {recursive: true}));

  function createFile(fileName: string, content: string | Buffer): string {
    const filePath = path.join(directory, fileName);
    writeFileSync(filePath, content);
    return filePath;
  }

  /** Imports a file and returns everything that is then published. */
  async function importItems(
    datasetName: DatasetName,
    filePath: string,
    options?: ImportOptions,
  ): Promise<SearchItem[]> {
    await importFile(server.database, datasetName, filePath, options);
    return (await readPublication(server.database)).items;
  }

  function createContentImporter(fileName: string) {
    return (
      datasetName: DatasetName,
      content: string | Buffer,
      options?: ImportOptions,
    ) => importItems(datasetName, createFile(fileName, content), options);
  }

  return {
    server,
    createFile,
    importItems,
    importCsv: createContentImporter('data.csv'),
    importGeoJson: createContentImporter('data.geojson'),
    importGml: createContentImporter('data.gml'),
  };
}

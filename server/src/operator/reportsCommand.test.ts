import {sql} from 'kysely';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {setUpTestServer} from '@test/server/setUpTestServer';

import {runOperator} from '../../../dev/backend/runOperator';
import {findReports} from '../reports/reportRepository';

const server = setUpTestServer();

beforeEach(() =>
  sql`
    truncate reports, boundary restart identity;
    insert into boundary (area) values (st_makeenvelope(20.9, 52, 21.1, 52.2, 4326));
    insert into reports (category, description, location, photo, received_at, updated_at) values
      ('roads', 'Dziura w jezdni', 'POINT(21 52.1)', 'JPEG bytes', '2026-01-04 22:30Z', '2026-01-04 22:30Z'),
      ('waste', e'Worki z gruzem\\nprzy lesie', 'POINT(19 52)', null, '2026-01-04 23:30Z', '2026-01-04 23:30Z');
  `.execute(server.database),
);

function runReports(...commandArguments) {
  return runOperator(server.databaseUrl, ['reports', ...commandArguments]);
}

describe('list', () => {
  it('prints the reports after an id with their details', async () => {
    const {stdout} = await runReports('list', '--after-id', 'r-1');

    expect(stdout).toBe(`r-2  2026-01-05 00:30:00  waste
  WGS84     52.000000, 19.000000
  CS92      X=459309.21 Y=500000.00
  Boundary  outside
  Photo     no
  Text      Worki z gruzem
            przy lesie

1 report. To continue from here, pass --after-id r-2.
`);
  });

  it('starts --since at midnight in Poland', async () => {
    const {stdout} = await runReports('list', '--since', '2026-01-05');

    expect(stdout.match(/^r-\d+/gm)).toEqual(['r-2']);
  });
});

describe('export', () => {
  let outputDirectory;

  beforeEach(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'okolica-export-'));
  });
  afterEach(() => rm(outputDirectory, {recursive: true}));

  function runExport(...options) {
    return runReports(
      'export',
      '--output-directory',
      outputDirectory,
      ...options,
    );
  }

  function readOutputFile(relativePath) {
    return readFile(path.join(outputDirectory, relativePath), 'utf8');
  }

  it('writes each photo at the path that the file names', async () => {
    await runExport('--format', 'geojson');

    const {features} = JSON.parse(await readOutputFile('reports.geojson'));
    expect(features.map(feature => feature.properties.photo_path)).toEqual([
      'photos/r-1.jpg',
      null,
    ]);
    expect(await readOutputFile('photos/r-1.jpg')).toBe('JPEG bytes');
  });

  it('writes only the selected reports', async () => {
    await runExport('--format', 'csv', '--after-id', '1');

    expect((await readOutputFile('reports.csv')).match(/r-\d+/g)).toEqual([
      'r-2',
    ]);
  });

  it('does not overwrite an earlier export', async () => {
    await writeFile(path.join(outputDirectory, 'reports.csv'), 'with notes');

    const {exitCode, stderr} = await runExport();

    expect(exitCode).toBe(1);
    expect(stderr).toContain('already exists');
    expect(await readOutputFile('reports.csv')).toBe('with notes');
  });
});

describe('delete', () => {
  it.each([
    [['r-2'], 'r-1'],
    [['--before', '2026-01-05'], 'r-2'],
  ])('with %j leaves only %s', async (commandArguments, expectedId) => {
    const {stdout} = await runReports('delete', ...commandArguments);

    expect(stdout).toBe('Deleted 1 report.\n');
    expect(await findReports(server.database)).toMatchObject([
      {server_id: expectedId},
    ]);
  });

  it.each([
    [[], 'either a report id or --before'],
    [['r-1', '--before', '2026-02-01'], 'either a report id or --before'],
    [['r-9'], 'There is no report r-9'],
    [['all'], 'Expected a report id'],
    [['--before', '2026-02-30'], 'Expected a date'],
    [['--before', '2206-01-01'], 'in the future'],
  ])(
    'with %j deletes nothing and says why',
    async (commandArguments, expectedMessage) => {
      const {exitCode, stderr} = await runReports(
        'delete',
        ...commandArguments,
      );

      expect(exitCode).toBe(1);
      expect(stderr).toContain(expectedMessage);
      expect(await findReports(server.database)).toHaveLength(2);
    },
  );
});

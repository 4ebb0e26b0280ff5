import {sql} from 'kysely';

import {ADDRESS_CSV} from '@test/builders/importFiles';
import {setUpImportTests} from '@test/server/setUpImportTests';

import {readPublication} from '../search/searchItemRepository';

const {server, createFile, importCsv, importItems} = setUpImportTests();

const LONG_CSV = ADDRESS_CSV + 'Polna,1,52.1,21\n'.repeat(4999);

it('replaces the previous rows of its dataset', async () => {
  await importCsv('addresses', ADDRESS_CSV);

  const items = await importCsv(
    'addresses',
    ADDRESS_CSV.replace('Makowa', 'Polna'),
  );

  expect(items).toMatchObject([{label: 'Polna 19'}]);
});

it('keeps the other datasets', async () => {
  await importCsv('addresses', ADDRESS_CSV);

  const items = await importCsv('public-points', 'name,lat,lon\nUrząd,52.1,21');

  expect(items).toMatchObject([{label: 'Urząd'}, {label: 'Makowa 19'}]);
});

it('reports its progress', async () => {
  const rowCounts: number[] = [];

  await importCsv('addresses', LONG_CSV, {
    onProgress: rowCount => rowCounts.push(rowCount),
  });

  expect(rowCounts).toEqual([2000, 4000, 5000]);
});

it('keeps the publication when the last row is bad', async () => {
  await importCsv('addresses', ADDRESS_CSV);
  const publication = await readPublication(server.database);

  await expect(
    importCsv('addresses', `${LONG_CSV}Polna,,52.1,21`),
  ).rejects.toThrow('row 5002');

  expect(await readPublication(server.database)).toEqual(publication);
});

it('publishes one whole file when two imports run at once', async () => {
  await Promise.all([
    importItems('addresses', createFile('first.csv', LONG_CSV)),
    importItems('addresses', createFile('second.csv', LONG_CSV)),
  ]);

  const {items} = await readPublication(server.database);

  expect(items).toHaveLength(5000);
});

describe('when the database closes the connection after deleting the old rows', () => {
  beforeAll(() =>
    sql`
      create function terminate_connection() returns trigger language plpgsql
        as 'begin perform pg_terminate_backend(pg_backend_pid()); return new; end';
      create trigger terminate_connection before insert on addresses
        for each row when (new.street = 'Polna') execute function terminate_connection();
    `.execute(server.database),
  );
  afterAll(() =>
    sql`drop function terminate_connection cascade`.execute(server.database),
  );

  it('keeps the publication', async () => {
    await importCsv('addresses', ADDRESS_CSV);
    const publication = await readPublication(server.database);

    await expect(importCsv('addresses', LONG_CSV)).rejects.toThrow(
      /connection/i,
    );

    expect(await readPublication(server.database)).toEqual(publication);
  });
});

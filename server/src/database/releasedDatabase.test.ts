import {sql} from 'kysely';
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';

import {createTemporaryDatabase} from '../../../dev/backend/databases';
import {readCatalogue} from '../catalogue/catalogueRepository';
import {findPhoto, findReports} from '../reports/reportRepository';
import {readPublication} from '../search/searchItemRepository';
import {connectDatabase} from './database';
import {migrateDatabase} from './migrate';

describe('a database of release 1.0.0, restored and migrated', () => {
  let temporaryDatabase;
  let database;

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    database = await connectDatabase(temporaryDatabase.url);
    const dump = await readFile('test/fixtures/database-v1.sql', 'utf8');
    await sql.raw(`${dump}; reset search_path`).execute(database);
    await migrateDatabase(database);
  });

  afterAll(async () => {
    await database.destroy();
    await temporaryDatabase.drop();
  });

  it('has its catalogue', async () => {
    expect(await readCatalogue(database)).toMatchObject([
      {id: 'zoning', title: 'Plan miejscowy'},
    ]);
  });

  it('has its search items', async () => {
    const {items} = await readPublication(database);

    expect(items.map(item => item.label)).toEqual([
      'Urząd Miejski w Borowinie',
      'Makowa 19',
      '1234/5',
    ]);
  });

  it('has its report', async () => {
    expect(await findReports(database)).toMatchObject([
      {
        server_id: 'r-1',
        description: 'Nie świeci latarnia przy Makowej.',
        nearest_address: 'Makowa 19, Borowin',
        plot_id: '149901_1.0007.1234/5',
        is_inside_boundary: true,
      },
    ]);
  });

  it("has its report's photo", async () => {
    const photo = await findPhoto(database, 1);

    expect(await sharp(photo).metadata()).toMatchObject({
      format: 'jpeg',
      width: 8,
    });
  });
});

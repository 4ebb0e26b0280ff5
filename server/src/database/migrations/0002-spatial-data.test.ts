import {sql} from 'kysely';

import {
  BOROWIN_BOUNDARY,
  setUpImportTests,
} from '@test/server/setUpImportTests';

const {server, importCsv, importItems} = setUpImportTests();

async function callFunction(name: string, lat: number, lon: number) {
  const {rows} =
    await sql`select ${sql.id(name)}(st_point(${lon}, ${lat}, 4326)) as result`.execute(
      server.database,
    );
  return rows[0].result;
}

describe('is_inside_boundary', () => {
  it('is null without a boundary', async () => {
    expect(await callFunction('is_inside_boundary', 52.1, 21)).toBeNull();
  });

  it.each([
    [true, 52.1],
    [false, 53],
  ])('is %s at latitude %d', async (expected, lat) => {
    await importItems('boundary', BOROWIN_BOUNDARY);

    expect(await callFunction('is_inside_boundary', lat, 21)).toBe(expected);
  });
});

describe('find_nearest_address', () => {
  beforeEach(() =>
    importCsv(
      'addresses',
      'ulica,nr,miasto,lat,lon\nPółnocna,1,Borowin,52.101,21\nWschodnia,2,Borowin,52.1,21.0013',
    ),
  );

  it('compares distances in metres, not degrees', async () => {
    expect(await callFunction('find_nearest_address', 52.1, 21)).toBe(
      'Wschodnia 2, Borowin',
    );
  });

  it('is null beyond 500 m', async () => {
    expect(await callFunction('find_nearest_address', 52.106, 21)).toBeNull();
  });
});

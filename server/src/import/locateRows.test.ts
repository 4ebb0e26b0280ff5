import {
  ADDRESS_CSV,
  buildFeature,
  buildGeoJson,
  buildSquare,
} from '@test/builders/importFiles';
import {
  BOROWIN_BOUNDARY,
  setUpImportTests,
} from '@test/server/setUpImportTests';

const {importCsv, importGeoJson, importItems} = setUpImportTests();

const POSITION = {lat: 52.09064, lon: 20.993601};
const CS92_CSV = 'nazwa;X;Y\nUrząd;471261,989;636537,486';
const CS92_GEOJSON = buildGeoJson(
  buildFeature(
    {name: 'Urząd'},
    {type: 'Point', coordinates: [636537.486, 471261.989]},
  ),
);

describe('with a boundary', () => {
  beforeEach(() => importItems('boundary', BOROWIN_BOUNDARY));

  it.each([
    ['CS92, X north', '471 261,989;636 537,486'],
    ['CS92, X east', '636537.486;471261.989'],
    ['CS2000, X north', '5.772.984,366;7.499.561,451'],
    ['CS2000, X east', '7499561.451;5772984.366'],
    ['WGS84, X north', '52.09064;20.993601'],
    ['WGS84, X east', '20.993601;52.09064'],
  ])('reads X and Y in %s', async (_description, coordinates) => {
    const items = await importCsv(
      'public-points',
      `nazwa;X;Y\nUrząd;${coordinates}`,
    );

    expect(items).toMatchObject([POSITION]);
  });

  it('accepts a minority of rows outside it', async () => {
    const csv = `${ADDRESS_CSV}Makowa,20,52.1,21\nDaleka,1,51.2,22.5`;

    expect(await importCsv('addresses', csv)).toHaveLength(3);
  });

  it('refuses data that lies mostly outside it', async () => {
    const csv = `${ADDRESS_CSV}Daleka,1,51.2,22.5\nDaleka,2,51.2,22.5`;

    await expect(importCsv('addresses', csv)).rejects.toThrow(
      'most of the data lies outside the boundary',
    );
  });

  it('suggests --field when latitude and longitude are swapped', async () => {
    await expect(
      importCsv('public-points', 'name,lat,lon\nUrząd,21,52.1'),
    ).rejects.toThrow('--field "lat=lon" --field "lon=lat"');
  });

  it('suggests --crs when the declared coordinate system is wrong', async () => {
    await expect(importGeoJson('public-points', CS92_GEOJSON)).rejects.toThrow(
      '--crs EPSG:2180',
    );
  });

  it('accepts a new boundary elsewhere in Poland', async () => {
    await importGeoJson('boundary', JSON.stringify(buildSquare(22.5, 51.2)));

    const items = await importCsv(
      'public-points',
      'name,lat,lon\nUrząd,51.2,22.5',
    );

    expect(items).toHaveLength(1);
  });
});

describe('without a boundary', () => {
  it('asks which way X points when both ways lie in Poland', async () => {
    await expect(importCsv('public-points', CS92_CSV)).rejects.toThrow(
      '--field "northing=X" --field "easting=Y"',
    );
  });

  it('takes the axis order from --field', async () => {
    const items = await importCsv('public-points', CS92_CSV, {
      fields: {northing: 'X', easting: 'Y'},
    });

    expect(items).toMatchObject([POSITION]);
  });

  it('prefers --crs to the declared coordinate system', async () => {
    const items = await importGeoJson('public-points', CS92_GEOJSON, {
      srids: [2180],
    });

    expect(items).toMatchObject([POSITION]);
  });

  it('refuses data that lies mostly outside Poland', async () => {
    const geoJson = JSON.stringify(buildSquare(2.35, 48.85));

    await expect(importGeoJson('boundary', geoJson)).rejects.toThrow(
      'most of the data lies outside Poland',
    );
  });

  it('names a single row that lies outside Poland', async () => {
    await expect(
      importCsv('addresses', `${ADDRESS_CSV}Makowa,20,0,0`),
    ).rejects.toThrow('row 3: its coordinates lie outside Poland');
  });
});

import {isInsideArea} from '@okolica/core/geo/geometry';

import {
  PLOT_ID,
  buildFeature,
  buildGeoJson,
  buildSquare,
} from '@test/builders/importFiles';
import {setUpImportTests} from '@test/server/setUpImportTests';

const {server, importCsv, importGeoJson} = setUpImportTests();

describe('addresses', () => {
  const importAddress = (cells: string) =>
    importCsv(
      'addresses',
      `lat;lon;ulica;numer;miejscowość;kod pocztowy;dzielnica\n52.1;21;${cells}`,
    );

  it.each([
    ['Makowa;19;Borowin;;Zarzecze', {label: 'Makowa 19', subtitle: 'Zarzecze'}],
    [';7;Łąki', {label: 'Łąki 7', subtitle: 'Łąki'}],
    ['brak;7;Łąki', {label: 'Łąki 7'}],
    ['Makowa;1/3;Borowin;5990', {label: 'Makowa 1/3', postcode: '05-990'}],
  ])('publishes %j as %j', async (cells, expectedItem) => {
    expect(await importAddress(cells)).toMatchObject([expectedItem]);
  });

  it.each([
    ['Makowa;;Borowin', 'row 2: house_number (column "numer") is empty'],
    [';19;', 'row 2: street (column "ulica") is empty, and so is locality'],
    ['Ja?minowa;5', '"Ja?minowa" has lost a letter'],
    ['Makowa;01.mar', '"01.mar" is a date'],
  ])('refuses %j', async (cells, expectedMessage) => {
    await expect(importAddress(cells)).rejects.toThrow(expectedMessage);
  });

  it.each(['12.0', '12,00'])(
    'reads the house number %s as 12',
    async houseNumber => {
      const items = await importAddress(`Makowa;${houseNumber};Borowin`);

      expect(items).toMatchObject([{label: 'Makowa 12'}]);
    },
  );

  it('asks for the street column when house numbers repeat without one', async () => {
    const csv =
      'NAZ_UL,numer,miasto,lat,lon\nMakowa,1,Borowin,52.1,21\nPolna,1,Borowin,52.1,21';

    await expect(importCsv('addresses', csv)).rejects.toThrow(
      '--field street=COLUMN',
    );
  });
});

describe('public points', () => {
  const importPoint = (columns: string, cells: string) =>
    importCsv(
      'public-points',
      `nazwa|lat|lon|${columns}\nUrząd|52.1|21|${cells}`,
    );

  it.each([
    ['ulica|nr', 'Rynek|1', {address: 'Rynek 1'}],
    ['www', 'bip.example/a?b', {website: 'https://bip.example/a?b'}],
    ['www', 'http://a.example;http://b.example', {website: 'http://a.example'}],
    ['kategoria', 'Oświata', {category: 'education'}],
    ['kategoria', 'Targowisko', {category: 'Targowisko'}],
    [
      'adres',
      "'); drop table plots; --",
      {address: "'); drop table plots; --"},
    ],
  ])('publishes %s %j as %j', async (columns, cells, expectedItem) => {
    expect(await importPoint(columns, cells)).toMatchObject([expectedItem]);
  });

  it('refuses a website that a browser would not open', async () => {
    await expect(importPoint('www', 'file:///etc/hosts')).rejects.toThrow(
      'is not a web address',
    );
  });

  it('refuses a text over the length limit', async () => {
    await expect(importPoint('adres', 'a'.repeat(501))).rejects.toThrow(
      'is longer than 500 characters',
    );
  });
});

describe('plots', () => {
  const importPlots = (...features) =>
    importGeoJson('plots', buildGeoJson(...features));
  const importWkt = (wkt: string) =>
    importCsv('plots', `id,wkt\n${PLOT_ID},"${wkt}"`);

  it.each([
    ['Zarzecze', 'Zarzecze'],
    [7, '0007'],
    [undefined, '0007'],
  ])('shows the precinct %j as %j', async (precinct, subtitle) => {
    const items = await importPlots(buildFeature({id: PLOT_ID, precinct}));

    expect(items).toMatchObject([{id: PLOT_ID, label: '1234/5', subtitle}]);
  });

  it('locates a plot outside its hole', async () => {
    const coordinates = [
      ...buildSquare().coordinates,
      ...buildSquare(21, 52.1, 0.01).coordinates,
    ];
    const polygon = {type: 'Polygon', coordinates};

    const [item] = await importPlots(buildFeature({id: PLOT_ID}, polygon));

    expect(isInsideArea(item, polygon)).toBe(true);
  });

  it('splits a ring that crosses itself into parts', async () => {
    const items = await importWkt(
      'SRID=4326;POLYGON((21 52,22 53,22 52,21 53,21 52))',
    );

    expect(items).toMatchObject([{polygon: {type: 'MultiPolygon'}}]);
  });

  it("stores no unmapped field, such as an owner's name", async () => {
    await importPlots(buildFeature({id: PLOT_ID, wlasciciel: 'Kowalski'}));

    const row = await server.database
      .selectFrom('plots')
      .selectAll()
      .executeTakeFirstOrThrow();

    expect(JSON.stringify(row)).not.toContain('Kowalski');
  });

  it.each([
    ['id "1234/6" is not a cadastral identifier', buildFeature({id: '1234/6'})],
    [`"${PLOT_ID}" is a duplicate of feature 1`, buildFeature()],
    ['geometry is empty', buildFeature({id: '149901_1.0007.1'}, null)],
  ])('stops at a feature because %s', async (cause, feature) => {
    await expect(importPlots(buildFeature(), feature)).rejects.toThrow(
      `feature 2: ${cause}`,
    );
  });

  it.each([
    'POLYGON((21 52',
    'POINT(21 52)',
    'POLYGON((21 52,22 52,22 52,21 52))',
    'POLYGON((21 52,22 52,NaN 53,21 53,21 52))',
  ])('refuses the geometry %s', async wkt => {
    await expect(importWkt(wkt)).rejects.toThrow(
      'row 2: geometry is not a valid polygon',
    );
  });
});

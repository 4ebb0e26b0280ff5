import {readFileSync} from 'node:fs';

import {buildFeature, buildGeoJson} from '@test/builders/importFiles';
import {
  BOROWIN_BOUNDARY,
  getFixturePath,
  setUpImportTests,
} from '@test/server/setUpImportTests';

const {createFile, importGml, importItems} = setUpImportTests();

const JASMINOWA = {label: 'Jaśminowa 5', lat: 52.095738, lon: 20.985842};
const MAKOWA = {
  label: 'Makowa 19',
  locality: 'Borowin',
  lat: 52.09064,
  lon: 20.993601,
};

it.each([
  ['plots.geojson', '', 'the file is empty'],
  ['plots.geojson', buildGeoJson(), 'the file is empty'],
  ['plots.csv', 'id,wkt\n', 'it has columns but no plots'],
  ['plots.geojson', buildGeoJson(buildFeature()).slice(0, -9), 'is not valid'],
  ['plots.gpkg', 'text', 'is not valid'],
  ['plots.zip', 'text', 'the archive cannot be extracted'],
  ['plots.dxf', 'text', 'one of the extensions'],
])(
  'refuses %s with the content %j',
  async (fileName, content, expectedMessage) => {
    const filePath = createFile(fileName, content);

    await expect(importItems('plots', filePath)).rejects.toThrow(
      expectedMessage,
    );
  },
);

it('refuses a file that does not exist', async () => {
  await expect(importItems('plots', 'missing.gpkg')).rejects.toThrow(
    'does not exist',
  );
});

describe('a zipped Shapefile', () => {
  const undeclaredPath = getFixturePath('shapefile-undeclared-encoding.zip');

  it.each([
    ['addresses', [JASMINOWA, MAKOWA]],
    [
      'plots',
      [{polygon: {type: 'Polygon'}}, {polygon: {type: 'MultiPolygon'}}],
    ],
  ])(
    'is found for %s among the subdirectories',
    async (datasetName, expectedItems) => {
      const items = await importItems(
        datasetName,
        getFixturePath('shapefiles.zip'),
      );

      expect(items).toMatchObject(expectedItems);
    },
  );

  it('needs --encoding when it declares Latin-1 for Polish text', async () => {
    await expect(importItems('addresses', undeclaredPath)).rejects.toThrow(
      '--encoding',
    );
  });

  it('is decoded with --encoding', async () => {
    const items = await importItems('addresses', undeclaredPath, {
      encoding: 'windows-1250',
    });

    expect(items).toMatchObject([JASMINOWA, MAKOWA]);
  });
});

describe('a workbook', () => {
  const workbookPath = getFixturePath('workbook.xlsx');

  it('is read from the only worksheet that fits', async () => {
    const items = await importItems('public-points', workbookPath);

    expect(items).toMatchObject([{label: 'Urząd Miejski'}]);
  });

  it('needs --layer when two worksheets fit', async () => {
    await expect(importItems('addresses', workbookPath)).rejects.toThrow(
      /"Adresy", "Nowe adresy" .* --layer/,
    );
  });

  it('is read from the worksheet that --layer names', async () => {
    const items = await importItems('addresses', workbookPath, {
      layer: 'adresy',
    });

    expect(items).toMatchObject([JASMINOWA, {label: 'Makowa 19A'}]);
  });

  it('lists its worksheets when --layer names none of them', async () => {
    await expect(
      importItems('addresses', workbookPath, {layer: 'Arkusz1'}),
    ).rejects.toThrow('The layers are "Opis", "Adresy"');
  });

  it('names the row in which a house number became a date', async () => {
    await expect(
      importItems('addresses', workbookPath, {layer: 'Nowe adresy'}),
    ).rejects.toThrow(/row 8: house_number .* is a date/);
  });
});

describe('GML', () => {
  const prgGml = readFileSync(getFixturePath('prg-addresses.gml'), 'utf8');
  const egibGml = readFileSync(getFixturePath('egib-plots.gml'), 'utf8');

  it("follows an address's links to its street and locality", async () => {
    expect(await importGml('addresses', prgGml)).toMatchObject([MAKOWA]);
  });

  it('refuses a link to a street that is not in the file', async () => {
    const gml = prgGml.replace('#street-1', '#street-2');

    await expect(importGml('addresses', gml)).rejects.toThrow(
      'feature 1: it links to AD_UlicaPlac "#street-2"',
    );
  });

  it('takes the axis order that fits the boundary', async () => {
    await importItems('boundary', BOROWIN_BOUNDARY);
    const gml = prgGml.replace(
      '636537.486 471261.989',
      '471261.989 636537.486',
    );

    expect(await importGml('addresses', gml)).toMatchObject([MAKOWA]);
  });

  it("follows a plot's link to its precinct", async () => {
    expect(await importGml('plots', egibGml)).toMatchObject([
      {subtitle: 'Zarzecze'},
    ]);
  });

  it('takes the outline of a plot that also has a label point', async () => {
    const gml = egibGml.replaceAll(
      '</egb:geometria>',
      '$&<egb:georeferencja><gml:Point srsName="urn:ogc:def:crs:EPSG::2178"><gml:pos>5772980 7499560</gml:pos></gml:Point></egb:georeferencja>',
    );

    expect(await importGml('plots', gml)).toMatchObject([
      {polygon: {type: 'Polygon'}},
    ]);
  });

  it('keeps backslashes and reads line breaks and tabs as spaces', async () => {
    const gml = egibGml.replace('Zarzecze', 'Stare\n\\.\n\tMiasto\\');

    expect(await importGml('plots', gml)).toMatchObject([
      {subtitle: 'Stare \\. Miasto\\'},
    ]);
  });

  it('leaves out a superseded plot', async () => {
    const items = await importGml('plots', egibGml);

    expect(items.map(item => item.label)).toEqual(['1234/5']);
  });

  it('refuses a truncated file', async () => {
    await expect(importGml('plots', egibGml.slice(0, -100))).rejects.toThrow(
      'is not valid',
    );
  });
});

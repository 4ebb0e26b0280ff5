import {
  PLOT_ID,
  buildFeature,
  buildGeoJson,
  buildSquare,
} from '@test/builders/importFiles';
import {setUpImportTests} from '@test/server/setUpImportTests';

const {importGeoJson} = setUpImportTests();

it.each([
  ['a single feature', JSON.stringify(buildFeature())],
  [
    'an identifier outside the properties',
    buildGeoJson({...buildFeature(null), id: PLOT_ID}),
  ],
  [
    'a feature without a type',
    buildGeoJson({...buildFeature(), type: undefined}),
  ],
  ['surrounding white space', `\uFEFF\n${buildGeoJson(buildFeature())}\r\n`],
])('reads %s', async (_description, geoJson) => {
  const items = await importGeoJson('plots', geoJson);

  expect(items).toMatchObject([{id: PLOT_ID, polygon: buildSquare()}]);
});

it('finds a property that the first feature lacks', async () => {
  const geoJson = buildGeoJson(
    buildFeature(),
    buildFeature({id: '149901_1.0008.1', obręb: 'Zacisze'}),
  );

  const items = await importGeoJson('plots', geoJson);

  expect(items).toMatchObject([{subtitle: '0007'}, {subtitle: 'Zacisze'}]);
});

it('names the feature whose coordinate is not a number', async () => {
  const geoJson = buildGeoJson(buildFeature()).replace('20.984375', 'null');

  await expect(importGeoJson('plots', geoJson)).rejects.toThrow(
    'feature 1: a coordinate is not a number',
  );
});

it('refuses a second collection after the first', async () => {
  const geoJson = buildGeoJson(buildFeature()).repeat(2);

  await expect(importGeoJson('plots', geoJson)).rejects.toThrow(
    'not valid GeoJSON',
  );
});

it('asks for --encoding when the bytes are not UTF-8', async () => {
  const geoJson = buildGeoJson(buildFeature({id: PLOT_ID, precinct: 'Górki'}));

  await expect(
    importGeoJson('plots', Buffer.from(geoJson, 'latin1')),
  ).rejects.toThrow('--encoding');
});

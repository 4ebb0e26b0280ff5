import {setUpImportTests} from '@test/server/setUpImportTests';

const {importCsv} = setUpImportTests();

const WINDOWS_1250_CSV = Buffer.from(
  'name,lat,lon\nUrz\xb9d,52.1,21',
  'latin1',
);

it.each([
  ['semicolons and decimal commas', 'name;lat;lon\nUrząd;52,1;21,0'],
  ['quoted decimal commas', 'name,lat,lon\nUrząd,"52,1","21,0"'],
  ['tabs', 'note\tname\tlat\tlon\n\tUrząd\t52.1\t21'],
  ['a byte order mark', '\uFEFF"name",lat,lon\nUrząd,52.1,21'],
  ['mixed line endings', 'name,lat,lon\r\nUrząd,52.1,21\n\r'],
  ['blank rows', '\nname;lat;lon\n\n;;\nUrząd;52.1;21\n ; ; \n'],
  ['a title', '"Wykaz" urzędów, stan: maj\nNazwa\nname;lat;lon\nUrząd;52.1;21'],
  ['a repeated header', 'name,lat,lon\nUrząd,52.1,21\nname,lat,lon'],
  ['padded cells', 'name, lat, lon\n "Urząd" , 52.1 ,\u00a021'],
  ['a trailing delimiter', 'name,lat,lon\nUrząd,52.1,21,'],
  ['decomposed letters', 'name,lat,lon\nUrza\u0328d,52.1,21'],
  ['degree signs', 'name,lat,lon\nUrząd,52.1°N,21° E'],
])('reads a file with %s', async (_description, csv) => {
  const items = await importCsv('public-points', csv);

  expect(items).toMatchObject([{label: 'Urząd', lat: 52.1, lon: 21}]);
});

it('keeps quotation marks inside an unquoted cell', async () => {
  const items = await importCsv(
    'public-points',
    'name,lat,lon\nKino "Zorza",52.1,21',
  );

  expect(items).toMatchObject([{label: 'Kino "Zorza"'}]);
});

it('lists the columns when it recognises none', async () => {
  await expect(importCsv('public-points', 'a;b\n1;2')).rejects.toThrow(
    '"a", "b"',
  );
});

it('asks for --encoding when the bytes are not UTF-8', async () => {
  await expect(importCsv('public-points', WINDOWS_1250_CSV)).rejects.toThrow(
    '--encoding',
  );
});

it.each([
  ['windows-1250', WINDOWS_1250_CSV],
  ['utf-16le', Buffer.from('\uFEFFname\tlat\tlon\nUrząd\t52.1\t21', 'utf16le')],
])('decodes %s on request', async (encoding, csv) => {
  const items = await importCsv('public-points', csv, {encoding});

  expect(items).toMatchObject([{label: 'Urząd'}]);
});

it.each([
  ['Urząd,52,1,21,0', 'row 2: it has 5 cells and the header has 3'],
  ['"Urząd,52.1,21\nKino,52.1,21', 'row 2: a quotation mark opens a cell'],
  ['"Urząd,52.1,21\n"Kino",52.1,21', 'row 2: a quotation mark opens a cell'],
  ['\nUrząd,52.1', 'row 3: lon is empty'],
])('refuses the malformed rows %j', async (rows, expectedMessage) => {
  await expect(
    importCsv('public-points', `name,lat,lon\n${rows}`),
  ).rejects.toThrow(expectedMessage);
});

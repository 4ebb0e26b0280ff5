import {ADDRESS_CSV} from '@test/builders/importFiles';
import {setUpImportTests} from '@test/server/setUpImportTests';

import {runOperator} from '../../../dev/backend/runOperator';

const {server, createFile} = setUpImportTests();

function runImport(filePath: string, ...options: string[]) {
  return runOperator(server.databaseUrl, [
    'import',
    'addresses',
    filePath,
    ...options,
  ]);
}

it('prints the counts and how it read the file', async () => {
  const filePath = createFile(
    'adresy.csv',
    Buffer.from('A;B;X;Y\n\xa3\xb9kowa;1;5772984;7499561', 'latin1'),
  );

  const result = await runImport(
    filePath,
    '--field=street=A',
    '--field=house_number=B',
    '--crs=cs2000',
    '--encoding=cp1250',
  );

  expect(result.stdout.split('\n')).toEqual([
    'Imported 1 address, replacing 0.',
    'Coordinates: CS2000 (EPSG:2178) with "X" pointing north',
    'Fields: street=A, house_number=B, x=X, y=Y',
    '',
  ]);
});

it('fails with the file, the row and the cause', async () => {
  const filePath = createFile('adresy.csv', `${ADDRESS_CSV}Polna,1,north,21`);

  const result = await runImport(filePath);

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(
      `Cannot import ${filePath}: row 3: lat "north" is not a decimal number.\nThe published data is unchanged.`,
    ),
  });
});

it.each([
  ['--field=owner=A', 'FIELD is one of street, house_number'],
  ['--crs=mercator', 'Expected WGS84, CS92, CS2000'],
  ['--encoding=mazovia', 'Expected an encoding such as windows-1250'],
])('refuses the option %s', async (option, expectedMessage) => {
  const result = await runImport('adresy.csv', option);

  expect(result.stderr).toContain(expectedMessage);
});

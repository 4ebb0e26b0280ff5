import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {readReleaseConfig} from './readReleaseConfig';

const API_LINE = 'API_URL=https://okolica.example';
const MUNICIPALITY_LINE = 'MUNICIPALITY_DIRECTORY=../town';

const directory = mkdtempSync(path.join(tmpdir(), 'okolica-release-'));

afterAll(() => rmSync(directory, {recursive: true}));

function writeEnvFile(content) {
  const filePath = path.join(directory, '.env');
  writeFileSync(filePath, content);
  return filePath;
}

it('accepts the example file', async () => {
  expect(await readReleaseConfig('.env.example')).toEqual({
    API_URL: 'https://okolica.example.org',
    MUNICIPALITY_DIRECTORY: '../municipality',
  });
});

it('refuses a missing file', async () => {
  await expect(
    readReleaseConfig(path.join(directory, 'absent')),
  ).rejects.toThrow('A release build needs');
});

it.each([
  ['no API_URL', MUNICIPALITY_LINE, 'API_URL must be the https address'],
  [
    'a cleartext API_URL',
    `API_URL=http://okolica.example\n${MUNICIPALITY_LINE}`,
    'API_URL must be the https address',
  ],
  ['no municipality', API_LINE, 'MUNICIPALITY_DIRECTORY must name'],
  [
    'an empty municipality',
    `${API_LINE}\nMUNICIPALITY_DIRECTORY=`,
    'MUNICIPALITY_DIRECTORY must name',
  ],
  [
    'a comment after the value',
    `${API_LINE} # production\n${MUNICIPALITY_LINE}`,
    'must read exactly',
  ],
  [
    'a space after the value',
    `${API_LINE} \n${MUNICIPALITY_LINE}`,
    'must read exactly',
  ],
])('refuses a file with %s', async (_title, content, expectedMessage) => {
  await expect(readReleaseConfig(writeEnvFile(content))).rejects.toThrow(
    expectedMessage,
  );
});

import {cpSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {writeMunicipalityBundle} from './writeMunicipalityBundle';

const RING_IN_SPAIN = [
  [-4, 40],
  [-3.9, 40],
  [-3.9, 40.1],
  [-4, 40],
];
const RING_IN_CS92 = [
  [640000, 480000],
  [641000, 480000],
  [641000, 481000],
  [640000, 480000],
];

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'okolica-municipality-'));
  cpSync('dev/borowin', directory, {recursive: true});
});

afterEach(() => rmSync(directory, {recursive: true}));

function buildBoundaryFile(ring) {
  return JSON.stringify({
    features: [{geometry: {type: 'Polygon', coordinates: [ring]}}],
  });
}

function writeBundle() {
  return writeMunicipalityBundle(directory, path.join(directory, 'output'));
}

it.each(['municipality.json', 'boundary.geojson', 'basemap.pmtiles'])(
  'names a missing %s',
  async fileName => {
    const filePath = path.join(directory, fileName);
    rmSync(filePath);

    await expect(writeBundle()).rejects.toThrow(`Cannot read ${filePath}`);
  },
);

it.each([
  [
    'a missing field',
    'municipality.json',
    '{"name": "Borowin"}',
    'contactEmail',
  ],
  [
    'a boundary outside the base map',
    'boundary.geojson',
    buildBoundaryFile(RING_IN_SPAIN),
    'has no tile within the boundary',
  ],
  [
    'a boundary in metres',
    'boundary.geojson',
    buildBoundaryFile(RING_IN_CS92),
    'WGS84',
  ],
])('refuses %s', async (_title, fileName, content, expectedMessage) => {
  writeFileSync(path.join(directory, fileName), content);

  await expect(writeBundle()).rejects.toThrow(expectedMessage);
});

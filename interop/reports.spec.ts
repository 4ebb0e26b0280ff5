import {
  type Database,
  connectDatabase,
} from '@okolica/server/database/database';
import {migrateDatabase} from '@okolica/server/database/migrate';
import {exportReports} from '@okolica/server/reports/exportReports';
import {
  findReports,
  saveReport,
} from '@okolica/server/reports/reportRepository';
import {expect, test} from '@playwright/test';
import {execFileSync} from 'node:child_process';

import {buildSubmission, createImage} from '@test/server/reportRequests';

import {
  type TemporaryDatabase,
  createTemporaryDatabase,
} from '../dev/backend/databases';

let temporaryDatabase: TemporaryDatabase;
let database: Database;

test.beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = await connectDatabase(temporaryDatabase.url);
  await migrateDatabase(database);
  const photo = await createImage(8, 8).jpeg().toBuffer();
  await saveReport(
    database,
    buildSubmission({description: 'Złamana gałąź', photo}),
  );
});

test.afterAll(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

function describeLayer(source: string, layerName: string): string {
  return execFileSync('ogrinfo', ['-ro', source, layerName], {
    encoding: 'utf8',
  });
}

test('GDAL opens the staff_reports view as a point layer with photos', () => {
  const description = describeLayer(
    temporaryDatabase.url.replace(/^postgres:/, 'postgresql:'),
    'staff_reports',
  );

  expect(description).toContain('Geometry: Point');
  expect(description).toContain('ID["EPSG",4326]');
  expect(description).toContain('POINT (21.0 52.1)');
  expect(description).toContain('photo (Binary) = FFD8');
});

test('GDAL reads the GeoJSON export of reports', async () => {
  const filePath = await exportReports(database, await findReports(database), {
    format: 'geojson',
    outputDirectory: test.info().outputPath(),
  });

  const description = describeLayer(filePath, 'reports');

  expect(description).toContain('POINT (21.0 52.1)');
  expect(description).toContain('description (String) = Złamana gałąź');
});

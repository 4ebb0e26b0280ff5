import path from 'node:path';

import type {Database} from '@okolica/server/database/database';
import {importFile} from '@okolica/server/import/importFile';

/** The boundary comes first, because the other files are checked against it. */
const FILES = [
  ['boundary', 'boundary.geojson'],
  ['public-points', 'public-points.csv'],
  ['addresses', 'addresses.csv'],
  ['plots', 'plots.geojson'],
] as const;

export async function importMunicipality(
  database: Database,
  municipalityDirectory: string,
): Promise<void> {
  for (const [datasetName, fileName] of FILES) {
    await importFile(
      database,
      datasetName,
      path.join(municipalityDirectory, fileName),
    );
  }
}

import type {Database} from '@okolica/server/database/database';
import {importFile} from '@okolica/server/import/importFile';
import {DATASET_NAMES, type DatasetName} from '@okolica/server/search/tables';
import path from 'node:path';

export const MUNICIPALITY_FILES: Record<DatasetName, string> = {
  boundary: 'boundary.geojson',
  'public-points': 'public-points.csv',
  addresses: 'addresses.csv',
  plots: 'plots.geojson',
};

export async function importMunicipality(
  database: Database,
  municipalityDirectory: string,
): Promise<void> {
  for (const datasetName of DATASET_NAMES) {
    await importFile(
      database,
      datasetName,
      path.join(municipalityDirectory, MUNICIPALITY_FILES[datasetName]),
    );
  }
}
